import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';
import { deviceCamera } from './camera';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const UPRIGHT_URI = 'file:///cache/ImageManipulator/upright.jpg';

/** Makes the picker return a photo, and returns its file and the manipulator's native objects. */
function mockCapture() {
  const pickedFile = new File(Paths.cache, 'rn_image_picker_lib_temp.jpg');
  pickedFile.create({ overwrite: true });
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: pickedFile.uri, type: 'image/jpg' }] });
  const image = {
    saveAsync: async () => ({ uri: UPRIGHT_URI, width: 1536, height: 2048 }),
    release: jest.fn(),
  };
  const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { pickedFile, image, context };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
});

afterEach(() => jest.restoreAllMocks());

describe('access', () => {
  it.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
  ])('is requested with the permission of %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await deviceCamera.requestAccess();

    expect(request).toHaveBeenCalledWith(expected);
  });

  it.each([
    ['a first refusal on Android', 'denied', 'denied'],
    ['a refusal on iOS, or a final one on Android', 'blocked', 'denied'],
    ['a restricted camera on iOS', 'unavailable', 'unavailable'],
  ])('keeps the picker closed after %s', async (_name, permissionStatus, status) => {
    jest.mocked(request).mockResolvedValue(permissionStatus);

    expect(await deviceCamera.takePhoto()).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', true],
    ['denied', false],
    ['blocked', false],
  ])('is checked without a prompt when it is %s', async (permissionStatus, expected) => {
    jest.mocked(check).mockResolvedValue(permissionStatus);

    expect(await deviceCamera.hasAccess()).toBe(expected);
    expect(request).not.toHaveBeenCalled();
  });
});

describe('takePhoto', () => {
  it("returns an upright copy and deletes the picker's file", async () => {
    const { pickedFile } = mockCapture();

    expect(await deviceCamera.takePhoto()).toEqual({ status: 'taken', uri: UPRIGHT_URI });
    expect(pickedFile.exists).toBe(false);
  });

  it('releases the bitmaps', async () => {
    const { image, context } = mockCapture();

    await deviceCamera.takePhoto();

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });

  it("rejects and deletes the picker's file if the photo cannot be decoded", async () => {
    const { pickedFile, context } = mockCapture();
    context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(deviceCamera.takePhoto()).rejects.toThrow('Could not load the image');
    expect(pickedFile.exists).toBe(false);
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('reports %j as %s', async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await deviceCamera.takePhoto()).toEqual({ status });
  });

  it.each([
    { errorCode: 'others', errorMessage: 'Activity error' },
    { errorCode: 'permission' },
    { assets: [] },
  ])('rejects on %j', async (response) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    await expect(deviceCamera.takePhoto()).rejects.toThrow('launchCamera returned no photo');
  });
});
