export type PhotoServices = Record<never, never>;

export const createDevicePhotoServices = (): PhotoServices => ({});
