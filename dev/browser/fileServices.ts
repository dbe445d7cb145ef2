import type { FileServices } from '../../src/services/files/fileServices';

export const createBrowserFileServices = (): FileServices => ({});
