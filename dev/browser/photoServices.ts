import type { PhotoServices } from '../../src/services/photos/photoServices';

export const createBrowserPhotoServices = (): PhotoServices => ({});
