import type { FileServices } from '../../src/services/files/fileServices';

export const createFakeFileServices = () => ({}) satisfies FileServices;
