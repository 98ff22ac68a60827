import { expect, type Page } from '@playwright/test';
import { CUISINES, type Cuisine } from '@restaurant-list/core/cuisine';
import sharp from 'sharp';

const COLOR_TOLERANCE = 3;
const MIN_MARKER_PIXEL_COUNT = 150;

// A pixel of the disc, above the glyph.
const DISC_PIXEL = { left: 80, top: 10, width: 1, height: 1 };

const markerColors = {} as Record<Cuisine, Buffer>;
for (const cuisine of CUISINES) {
  const image = sharp(`apps/mobile/assets/markers/${cuisine}.png`);
  markerColors[cuisine] = await image.extract(DISC_PIXEL).removeAlpha().raw().toBuffer();
}

export function getMap(page: Page) {
  return page.getByRole('group', { name: /^Map with/ });
}

export async function waitForMap(page: Page, placeCount: number) {
  await expect(getMap(page)).toHaveAccessibleName(
    new RegExp(`with ${placeCount.toLocaleString('en-US')} place`),
  );
  await expect(getMap(page)).toHaveAttribute('aria-busy', 'false');
}

/** Returns the cuisines whose markers are on screen, recognized by their colours, in name order. */
export async function getDrawnCuisines(page: Page) {
  const pixels = await sharp(await getMap(page).screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  return CUISINES.filter(
    (cuisine) => countPixels(pixels, markerColors[cuisine]) >= MIN_MARKER_PIXEL_COUNT,
  ).sort();
}

function countPixels(rgbPixels: Buffer, channels: Buffer) {
  let pixelCount = 0;
  for (let offset = 0; offset < rgbPixels.length; offset += channels.length) {
    const isMatch = channels.every(
      (value, index) => Math.abs(rgbPixels.readUInt8(offset + index) - value) <= COLOR_TOLERANCE,
    );
    if (isMatch) pixelCount++;
  }
  return pixelCount;
}
