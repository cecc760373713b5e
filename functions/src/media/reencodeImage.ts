import type { ImageKind, ImageSize } from '@clubform/domain/documents/media';
import { AppError } from '@clubform/domain/errors';
import type { ResizeOptions } from 'sharp';

/** Above the 50 megapixels of current phone cameras. */
const MAX_INPUT_PIXEL_COUNT = 64_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const JPEG_QUALITY = 82;

const RESIZE_OPTIONS: Record<ImageKind, ResizeOptions> = {
  avatar: { width: 512, height: 512, fit: 'cover' },
  message_image: { width: 2048, height: 2048, fit: 'inside', withoutEnlargement: true },
};

export interface EncodedImage {
  bytes: Buffer;
  size: ImageSize;
}

/** Returns an upright sRGB JPEG. sharp writes no metadata, so the GPS position is gone. */
export async function reencodeImage(original: Buffer, kind: ImageKind): Promise<EncodedImage> {
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(original, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format ${format} is not accepted`);
    const { data, info } = await image
      .resize(RESIZE_OPTIONS[kind])
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, size: { width: info.width, height: info.height } };
  } catch (error) {
    throw new AppError('image_invalid', `the ${kind} cannot be decoded`, { cause: error });
  }
}
