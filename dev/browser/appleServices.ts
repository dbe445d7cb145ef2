import type { AppleServices } from '../../src/services/apple/appleServices';

export const createBrowserAppleServices = (): AppleServices => ({});
