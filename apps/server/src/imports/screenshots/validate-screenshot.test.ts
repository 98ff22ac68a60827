import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getRunParameters } from '../../../../../packages/core/test/run-parameters';
import { validateScreenshot } from './validate-screenshot';

function createImage(width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

test.each(['png', 'jpeg', 'webp'] as const)('accepts %s', async (format) => {
  const image = await createImage().toFormat(format).toBuffer();
  await expect(validateScreenshot(image)).resolves.toBeUndefined();
});

test('refuses an image over 40 megapixels', async () => {
  const image = await createImage(8000, 5001).jpeg({ optimiseCoding: false }).toBuffer();
  await expect(validateScreenshot(image)).rejects.toMatchObject({ statusCode: 413 });
});

test('refuses HEIC by name', async () => {
  // sharp cannot encode HEVC, so this is the same container with HEIC's brand.
  const image = await createImage().avif().toBuffer();
  image.write('heic', image.indexOf('avif'));
  await expect(validateScreenshot(image)).rejects.toThrow("HEIC photos can't be read");
});

test('refuses an image that is too narrow to hold text', async () => {
  const image = await createImage(1, 1000).png().toBuffer();
  await expect(validateScreenshot(image)).rejects.toThrow('too narrow');
});

test('refuses SVG', async () => {
  const image = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  await expect(validateScreenshot(image)).rejects.toMatchObject({ statusCode: 415 });
});

test('refuses arbitrary bytes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (bytes) => {
      await expect(validateScreenshot(bytes)).rejects.toMatchObject({ statusCode: 415 });
    }),
    getRunParameters(30),
  );
});
