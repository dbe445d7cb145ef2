import type { PhotoServices } from '../../src/services/photos/photoServices';

export const createFakePhotoServices = () => ({}) satisfies PhotoServices;
