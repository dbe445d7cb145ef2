import type { AppleServices } from '../../src/services/apple/appleServices';

export const createFakeAppleServices = () => ({}) satisfies AppleServices;
