import type { Camera, CameraAccess } from '../../src/services/photos/camera';
import type { PhotoServices } from '../../src/services/photos/photoServices';
import type { TextReader } from '../../src/services/photos/textReader';
import { FakePhotoFiles } from './FakePhotoFiles';

class FakeCamera implements Camera {
  access: CameraAccess = 'granted';
  outcome: 'taken' | 'cancelled' | 'unavailable' | 'failed' = 'taken';
  photoCount = 0;

  constructor(private readonly photoFiles: FakePhotoFiles) {}

  requestAccess = async () => this.access;

  hasAccess = async () => this.access === 'granted';

  takePhoto = async () => {
    if (this.access !== 'granted') return { status: this.access };
    if (this.outcome === 'failed') throw new Error('The camera failed');
    if (this.outcome !== 'taken') return { status: this.outcome };
    this.photoCount += 1;
    return { status: 'taken' as const, uri: this.photoFiles.createTemporaryFile(`photo ${this.photoCount}`) };
  };
}

class FakeTextReader implements TextReader {
  /** What every photo reads as. An `Error` is thrown instead. */
  text: string | Error = '';
  delayMs = 0;

  readText = async () => {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.text instanceof Error) throw this.text;
    return this.text;
  };
}

export function createFakePhotoServices() {
  const photoFiles = new FakePhotoFiles();
  return {
    camera: new FakeCamera(photoFiles),
    textReader: new FakeTextReader(),
    photoFiles,
  } satisfies PhotoServices;
}
