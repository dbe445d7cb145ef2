import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { encodeJpeg } from './encodeJpeg';
import type { PhotoArea, PhotoDirectory, PhotoFiles } from './PhotoFiles';

const EXTENSION = '.jpg';
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function openDirectory(area: PhotoArea, userId: string): PhotoDirectory {
  const directory = new Directory(area === 'queue' ? Paths.document : Paths.cache, 'photos', userId);
  const getFile = (id: string) => new File(directory, id + EXTENSION);
  return {
    list: () =>
      (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          id: file.name.slice(0, -EXTENSION.length),
          byteCount: file.size,
          modifiedAt: file.lastModified ?? 0,
        })),
    findUri(id) {
      const file = getFile(id);
      return file.exists ? file.uri : undefined;
    },
    add(id, sourceUri) {
      directory.create({ intermediates: true, idempotent: true });
      try {
        new File(sourceUri).copySync(getFile(id), { overwrite: true });
      } catch (error) {
        deleteIfPresent(getFile(id));
        throw error;
      }
    },
    remove: (id) => deleteIfPresent(getFile(id)),
    erase: () => deleteIfPresent(directory),
  };
}

async function downloadFile(url: string, token: string): Promise<string> {
  const file = new File(Paths.cache, randomUUID() + EXTENSION);
  try {
    await File.downloadFileAsync(url, file, { headers: { Authorization: `Bearer ${token}` } });
    // A captive portal answers 200 with its own page.
    const bytes = await file.bytes();
    if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte))
      throw new Error(`The response from ${url} is not a JPEG`);
    return file.uri;
  } catch (error) {
    // Android leaves the part that it received.
    deleteIfPresent(file);
    throw error;
  }
}

async function createThumbnail(uri: string, width: number): Promise<string> {
  const file = new File((await encodeJpeg(uri, width)).uri);
  const base64 = await file.base64().finally(() => file.delete());
  return `data:image/jpeg;base64,${base64}`;
}

export const devicePhotoFiles: PhotoFiles = {
  openDirectory,
  download: downloadFile,
  removeTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
  // React Native's FormData takes a file as this object, which the DOM types do not describe.
  createFormPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  createThumbnail,
};
