/** The system never clears `queue`, and may clear `cache`. */
export type PhotoArea = 'queue' | 'cache';

export type PhotoFileInfo = { id: string; byteCount: number; modifiedAt: number };

/** One account's photos in one area, by id. Never store a URI: iOS moves the app's container on update. */
export type PhotoDirectory = {
  list(): PhotoFileInfo[];
  findUri(id: string): string | undefined;
  /** Copies the file at `sourceUri`. Throws if the disk is full. */
  add(id: string, sourceUri: string): void;
  remove(id: string): void;
  erase(): void;
};

export type PhotoFiles = {
  openDirectory(area: PhotoArea, userId: string): PhotoDirectory;
  /** Returns the URI of a temporary file. Rejects unless the response is a JPEG. */
  download(url: string, token: string): Promise<string>;
  removeTemporaryFile(uri: string): void;
  /** Returns the value that makes `FormData` send the file. */
  createFormPart(uri: string): Promise<Blob>;
  /** Returns a JPEG data URI, scaled to `width`. */
  createThumbnail(uri: string, width: number): Promise<string>;
};

export function eraseAccountPhotos(photoFiles: PhotoFiles, userId: string): void {
  photoFiles.openDirectory('queue', userId).erase();
  photoFiles.openDirectory('cache', userId).erase();
}
