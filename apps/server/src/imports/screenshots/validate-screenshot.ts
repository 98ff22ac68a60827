import { ApiError } from '@restaurant-list/core/api-error';
import sharp from 'sharp';

const MAX_SCREENSHOT_PIXELS = 40_000_000;
const MAX_ASPECT_RATIO = 100;
const SUPPORTED_FORMATS = ['png', 'jpeg', 'webp', 'gif', 'heif'];

/** Throws an ApiError unless `bytes` is an image that can be read. Decodes only its header. */
export async function validateScreenshot(bytes: Uint8Array): Promise<void> {
  const metadata = await readMetadata(bytes);
  if (!metadata || !SUPPORTED_FORMATS.includes(metadata.format)) {
    throw new ApiError(415, 'unsupported_image', "This file isn't an image. Choose a PNG or JPEG.");
  }
  // Of the HEIF codecs, sharp decodes AV1 (AVIF) but not HEVC (HEIC).
  if (metadata.compression === 'hevc') {
    throw new ApiError(
      415,
      'unsupported_image',
      "HEIC photos can't be read. Choose a PNG or JPEG.",
    );
  }
  const { width, height } = metadata;
  if (Math.max(width / height, height / width) > MAX_ASPECT_RATIO) {
    throw new ApiError(415, 'unsupported_image', 'This image is too narrow to read.');
  }
  if (width * height > MAX_SCREENSHOT_PIXELS) {
    const message = 'This image is over 40 megapixels. Choose a smaller one.';
    throw new ApiError(413, 'image_too_large', message);
  }
}

async function readMetadata(bytes: Uint8Array) {
  try {
    return await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch {
    return undefined;
  }
}
