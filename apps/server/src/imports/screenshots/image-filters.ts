import sharp, { type Raw, type Region } from 'sharp';
import type { Bbox } from 'tesseract.js';

/** The width of a phone screenshot, at which body text has the size that Tesseract reads best. */
const PORTRAIT_WIDTH = 1170;
const LANDSCAPE_WIDTH = 2200;
const MAX_HEIGHT = 8000;

// The cache would keep users' images in memory after they are read.
sharp.cache(false);

export interface DecodedImage {
  pixels: Buffer;
  raw: Raw;
}

export async function decodeImage(bytes: Uint8Array): Promise<DecodedImage> {
  const image = sharp(bytes, { autoOrient: true });
  const { width, height } = (await image.metadata()).autoOrient;
  const { data, info } = await image
    .resize(width > height ? LANDSCAPE_WIDTH : PORTRAIT_WIDTH, MAX_HEIGHT, { fit: 'inside' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

/** Inverts a dark theme, because Tesseract reads dark text on a light background. */
export function convertToGreyscale(
  { pixels, raw }: DecodedImage,
  section: Region,
  isDarkTheme: boolean,
): Promise<Buffer> {
  return sharp(pixels, { raw })
    .extract(section)
    .negate(isDarkTheme)
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/**
 * Separates white text from the photo behind it: a pixel turns black if all its channels reach
 * `threshold` and it is outside `excludedBoxes`, and white otherwise.
 */
export async function isolateWhiteText(
  { pixels, raw }: DecodedImage,
  threshold: number,
  excludedBoxes: Bbox[],
): Promise<Buffer> {
  const { width, height } = raw;
  const mask = await sharp(pixels, { raw })
    .threshold(threshold, { greyscale: false })
    .bandbool('and')
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  for (const { x0, y0, x1, y1 } of excludedBoxes) {
    for (let y = y0; y < y1; y++) mask.fill(0, y * width + x0, y * width + x1);
  }
  return sharp(mask, { raw: { width, height, channels: 1 } })
    .median(3)
    .negate()
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}
