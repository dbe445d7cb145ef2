export type FileServices = Record<never, never>;

export const createDeviceFileServices = (): FileServices => ({});
