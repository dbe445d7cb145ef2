import type { PhotoFiles } from '../../src/services/photos/PhotoFiles';
import { browserStorage } from './browserStorage';

async function drawJpeg(image: Blob, options?: ImageBitmapOptions): Promise<string> {
  const bitmap = await createImageBitmap(image, options);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.7);
}

const readBlob = async (uri: string) => (await fetch(uri)).blob();

/** A file is a data URI, and a directory is a part of `localStorage`. */
export const browserPhotoFiles: PhotoFiles = {
  openDirectory(area, userId) {
    const name = `photo-${area}-${userId}`;
    const storage = browserStorage.open(name);
    return {
      list: () =>
        storage.listKeys().map((id) => ({ id, byteCount: storage.get(id)?.length ?? 0, modifiedAt: 0 })),
      findUri: storage.get,
      add: storage.set,
      remove: storage.remove,
      erase: () => browserStorage.erase(name),
    };
  },
  async download(url, token) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) throw new Error(`The response from ${url} has status ${response.status}`);
    return drawJpeg(await response.blob());
  },
  removeTemporaryFile: () => undefined,
  createFormPart: readBlob,
  createThumbnail: async (uri, width) => drawJpeg(await readBlob(uri), { resizeWidth: width }),
};
