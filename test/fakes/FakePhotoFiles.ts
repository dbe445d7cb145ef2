import type { PhotoArea, PhotoFiles } from '../../src/services/photos/PhotoFiles';

/** Files in memory, whose content is text. A URI is `temporary/<n>` or `<area>/<user id>/<photo id>`. */
export class FakePhotoFiles implements PhotoFiles {
  readonly files = new Map<string, { content: string; modifiedAt: number }>();
  /** What `download` finds on the server, by photo id. */
  readonly serverPhotos = new Map<string, string>();
  bytesPerFile = 1_000;
  isDiskFull = false;

  private writeCount = 0;

  listUris = (prefix = '') => [...this.files.keys()].filter((uri) => uri.startsWith(prefix));

  createTemporaryFile(content: string) {
    const uri = `temporary/${this.writeCount}`;
    this.writeFile(uri, content);
    return uri;
  }

  openDirectory(area: PhotoArea, userId: string) {
    const prefix = `${area}/${userId}/`;
    return {
      list: () =>
        this.listUris(prefix).map((uri) => ({
          id: uri.slice(prefix.length),
          byteCount: this.bytesPerFile,
          modifiedAt: this.files.get(uri).modifiedAt,
        })),
      findUri: (id: string) => (this.files.has(prefix + id) ? prefix + id : undefined),
      add: (id: string, sourceUri: string) => {
        if (this.isDiskFull) throw new Error('No space left on device');
        this.writeFile(prefix + id, this.files.get(sourceUri).content);
      },
      remove: (id: string) => void this.files.delete(prefix + id),
      erase: () => this.listUris(prefix).forEach((uri) => this.files.delete(uri)),
    };
  }

  async download(url: string) {
    const content = this.serverPhotos.get(url.split('/').at(-1));
    if (content === undefined) throw new Error('response has status 404');
    return this.createTemporaryFile(content);
  }

  removeTemporaryFile = (uri: string) => void this.files.delete(uri);

  createFormPart = async (uri: string) => new Blob([this.files.get(uri).content]);

  createThumbnail = async (uri: string) => `data:image/jpeg;base64,${btoa(this.files.get(uri).content)}`;

  private writeFile(uri: string, content: string) {
    this.files.set(uri, { content, modifiedAt: this.writeCount++ });
  }
}
