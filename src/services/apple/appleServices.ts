export type AppleServices = Record<never, never>;

export const createDeviceAppleServices = (): AppleServices => ({});
