import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import { devicePhotoFiles } from './devicePhotoFiles';

// expo-file-system brings its own in-memory native module for Jest.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);
const PHOTO_URL = 'https://api.kitcall.test/photos/1';

function createTemporaryFile() {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(JPEG_BYTES);
  return file;
}

function mockDownload(content: Uint8Array | string, error?: Error) {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write(content);
    if (error) throw error;
    return file;
  });
  return { download, getDestination: () => download.mock.calls[0][1] };
}

afterEach(() => jest.restoreAllMocks());

describe('a directory', () => {
  it.each([
    ['queue', () => Paths.document],
    ['cache', () => Paths.cache],
  ])('of the %s keeps a copy under the id', (area, getRoot) => {
    const userId = randomUUID();
    const source = createTemporaryFile();
    devicePhotoFiles.openDirectory(area, userId).add('photo-1', source.uri);
    devicePhotoFiles.removeTemporaryFile(source.uri);

    const directory = devicePhotoFiles.openDirectory(area, userId);

    expect(directory.list()).toEqual([{ id: 'photo-1', byteCount: 4, modifiedAt: expect.any(Number) }]);
    expect(directory.findUri('photo-1')).toBe(`${getRoot().uri}photos/${userId}/photo-1.jpg`);
  });

  it('is empty before it exists', () => {
    const directory = devicePhotoFiles.openDirectory('queue', randomUUID());

    directory.remove('photo-1');
    directory.erase();

    expect([directory.list(), directory.findUri('photo-1')]).toEqual([[], undefined]);
  });

  it("is erased without another account's photos", () => {
    const [directory, otherDirectory] = [1, 2].map(() =>
      devicePhotoFiles.openDirectory('queue', randomUUID()),
    );
    directory.add('photo-1', createTemporaryFile().uri);
    otherDirectory.add('photo-2', createTemporaryFile().uri);

    directory.erase();

    expect([directory.list().length, otherDirectory.list().length]).toEqual([0, 1]);
  });

  it('keeps no partial copy when the disk is full', () => {
    const directory = devicePhotoFiles.openDirectory('queue', randomUUID());
    jest.spyOn(File.prototype, 'copySync').mockImplementation((destination) => {
      destination.write('partial');
      throw new Error('ENOSPC (No space left on device)');
    });

    expect(() => directory.add('photo-1', createTemporaryFile().uri)).toThrow('ENOSPC');
    expect(directory.list()).toEqual([]);
  });
});

describe('download', () => {
  it('sends the token and returns the file', async () => {
    const { download } = mockDownload(JPEG_BYTES);

    const uri = await devicePhotoFiles.download(PHOTO_URL, 'token');

    expect(new File(uri).size).toBe(4);
    expect(download.mock.calls[0][2]).toEqual({ headers: { Authorization: 'Bearer token' } });
  });

  it.each([
    ["a captive portal's page", '<html>', undefined],
    ['a transfer that breaks off on Android', JPEG_BYTES, new Error('unexpected end of stream')],
  ])('rejects and leaves no file after %s', async (_name, content, error) => {
    const { getDestination } = mockDownload(content, error);

    await expect(devicePhotoFiles.download(PHOTO_URL, 'token')).rejects.toThrow();
    expect(getDestination().exists).toBe(false);
  });

  it('rejects on a 404, which creates no file', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 404'));

    await expect(devicePhotoFiles.download(PHOTO_URL, 'token')).rejects.toThrow('404');
  });
});

it("creates a part that React Native's FormData sends as a JPEG file", async () => {
  const form = new ReactNativeFormData();

  form.append('photo', await devicePhotoFiles.createFormPart('file:///photo.jpg'));

  expect(form.getParts()).toMatchObject([
    {
      uri: 'file:///photo.jpg',
      headers: { 'content-type': 'image/jpeg', 'content-disposition': expect.stringContaining('filename=') },
    },
  ]);
});

it('returns a thumbnail as a data URI and deletes its file', async () => {
  const thumbnail = createTemporaryFile();
  const image = { saveAsync: async () => ({ uri: thumbnail.uri }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);

  expect(await devicePhotoFiles.createThumbnail('file:///photo.jpg', 480)).toBe(
    'data:image/jpeg;base64,/9j/4A==',
  );
  expect(context.resize).toHaveBeenCalledWith({ width: 480 });
  expect(thumbnail.exists).toBe(false);
});
