import { type Camera, deviceCamera } from './camera';
import { devicePhotoFiles } from './devicePhotoFiles';
import type { PhotoFiles } from './PhotoFiles';
import { deviceTextReader, type TextReader } from './textReader';

export type PhotoServices = { camera: Camera; textReader: TextReader; photoFiles: PhotoFiles };

export const createDevicePhotoServices = (): PhotoServices => ({
  camera: deviceCamera,
  textReader: deviceTextReader,
  photoFiles: devicePhotoFiles,
});
