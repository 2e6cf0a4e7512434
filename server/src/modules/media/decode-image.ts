import { createFieldViolation, MAX_IMAGE_PIXELS } from '@kilopost/domain';
import sharp from 'sharp';
import { ApiError } from '../../http/api-error';

const THUMBNAIL_EDGE_PX = 320;

const MAGIC_BYTES = {
  jpeg: Buffer.from('ffd8ff', 'hex'),
  png: Buffer.from('89504e470d0a1a0a', 'hex'),
};

export interface Image {
  format: keyof typeof MAGIC_BYTES;
  /** The uploaded bytes, unchanged. */
  original: Buffer;
  thumbnail: Buffer;
}

function throwInvalidMedia(format: Image['format']): never {
  const message = `file must be a complete ${format.toUpperCase()} image`;
  throw new ApiError(createFieldViolation('invalid_media', 'file', message));
}

/** Validates an upload by creating its thumbnail: reading only the header accepts a truncated file. */
export async function decodeImage(original: Buffer, format: Image['format']): Promise<Image> {
  // sharp selects a decoder by content, so other formats are refused before it sees them.
  const magicBytes = MAGIC_BYTES[format];
  if (!original.subarray(0, magicBytes.length).equals(magicBytes)) throwInvalidMedia(format);

  // Some phone cameras write JPEG files that decode with a warning, which sharp refuses by default.
  const image = sharp(original, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(() => throwInvalidMedia(format));
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `file must have at most ${MAX_IMAGE_PIXELS} pixels, received ${width} x ${height}`;
    throw new ApiError(createFieldViolation('limit_exceeded', 'file', message));
  }

  const thumbnail = await image
    .autoOrient()
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .toBuffer()
    .catch(() => throwInvalidMedia(format));
  return { format, original, thumbnail };
}
