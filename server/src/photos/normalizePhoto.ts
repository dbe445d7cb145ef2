import sharp from 'sharp';
import { ApiError } from '../http/ApiError.js';

const MAX_INPUT_PIXELS = 25_000_000;
const MAX_OUTPUT_EDGE = 2048;

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

// Each photo is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

function throwInvalidPhoto(): never {
  throw new ApiError(415, 'invalid_photo', 'photo: must be a complete JPEG or PNG image');
}

/** Returns an upright JPEG without metadata, which could hold the GPS position of a client's home. */
export async function normalizePhoto(content: Buffer): Promise<Buffer> {
  // The signature check keeps uploads away from sharp's other decoders, such as the one for SVG.
  const hasSignature = (signature: Buffer) => content.subarray(0, signature.length).equals(signature);
  if (![JPEG_SIGNATURE, PNG_SIGNATURE].some(hasSignature)) throwInvalidPhoto();

  const image = sharp(content, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidPhoto);
  if (width * height > MAX_INPUT_PIXELS)
    throw new ApiError(413, 'too_large', `photo: ${width} x ${height} exceeds ${MAX_INPUT_PIXELS} pixels`);

  return image
    .autoOrient()
    .resize(MAX_OUTPUT_EDGE, MAX_OUTPUT_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwInvalidPhoto);
}
