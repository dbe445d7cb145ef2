import type { PhotoDirectory } from './PhotoFiles';

export const MAX_CACHE_BYTES = 50 * 1024 * 1024;

/** Copies of photos that the server has. The oldest are dropped beyond `MAX_CACHE_BYTES`. */
export class PhotoCache {
  constructor(private readonly directory: PhotoDirectory) {}

  findUri(id: string): string | undefined {
    return this.directory.findUri(id);
  }

  add(id: string, sourceUri: string): void {
    this.directory.add(id, sourceUri);
    let byteCount = 0;
    for (const file of this.directory.list().sort((first, second) => second.modifiedAt - first.modifiedAt)) {
      byteCount += file.byteCount;
      if (byteCount > MAX_CACHE_BYTES && file.id !== id) this.directory.remove(file.id);
    }
  }
}
