import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoStore } from './PhotoStore.js';

export const createDiskPhotoStore = (directory: string): PhotoStore => ({
  async put(key, content) {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    const temporaryPath = join(directory, `${randomUUID()}.tmp`);
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, join(directory, key));
    } finally {
      await rm(temporaryPath, { force: true });
    }
  },

  get: (key) =>
    readFile(join(directory, key)).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return undefined;
      throw error;
    }),

  delete: (key) => rm(join(directory, key), { force: true }),
});
