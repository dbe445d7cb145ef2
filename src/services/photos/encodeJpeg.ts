import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.7;

/** Writes an upright copy without metadata to a temporary file, scaled to `width` if that is given. */
export async function encodeJpeg(uri: string, width?: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (width) context.resize({ width });
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    // The bitmaps are native memory, which the garbage collector frees late.
    context.release();
  }
}
