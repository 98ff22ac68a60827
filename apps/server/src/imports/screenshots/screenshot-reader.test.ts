import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { ImportError } from '../import-error';
import { createScreenshotReader } from './screenshot-reader';

const reader = createScreenshotReader();
afterAll(() => reader.close());

/** Draws `markup` from the top left corner of a `background` colour, or of noise like a photo's. */
function renderScreenshot(markup: string, background: string) {
  const noise = { type: 'gaussian', mean: 130, sigma: 45 } as const;
  const fill = background === 'noise' ? { background: 'grey', noise } : { background };
  const text = { text: markup, font: 'sans', dpi: 280, width: 1100, spacing: 12, rgba: true };
  return sharp({ create: { width: 1170, height: 1400, channels: 3, ...fill } })
    .composite([{ input: { text }, left: 35, top: 60 }])
    .png()
    .toBuffer();
}

async function readText(markup: string, background = 'white') {
  return (await reader.readScreenshots([await renderScreenshot(markup, background)])).text;
}

test.each([
  ['the light theme', 'black', 'white'],
  ['the dark theme', 'white', 'black'],
  ['a chat bubble', 'white', '#0a84ff'],
  ['a photo', 'white', 'noise'],
])('reads text on %s', async (_description, color, background) => {
  const markup = `<span color="${color}" weight="bold">Dinner at Trattoria Zaffiro</span>`;
  expect(await readText(markup, background)).toContain('Dinner at Trattoria Zaffiro');
});

test('joins wrapped lines and keeps the line breaks of the author', async () => {
  const text = 'We walked for an hour along the canal and ended up at Kumoya Ramen\nGo early';
  expect(await readText(text)).toBe(text);
});

test('reads a long list, which is split between the workers, in order', async () => {
  const text = Array.from({ length: 17 }, (_item, index) => `Table ${index + 20} is free`).join(
    '\n',
  );
  // On grey, the passes for white text cannot make up for a misread section.
  expect(await readText(text, 'silver')).toBe(text);
});

test('removes the labels and the username around a post', async () => {
  const image = await renderScreenshot(
    'maple.eats\n\nmaple.eats Kumoya Ramen\nView all 12 comments',
    'white',
  );
  expect(await reader.readScreenshots([image])).toMatchObject({
    text: 'Kumoya Ramen',
    authorHandle: 'maple.eats',
  });
});

test('reads several images in order', async () => {
  const images = await Promise.all(
    ['Kumoya Ramen', 'Trattoria Zaffiro'].map((name) => renderScreenshot(name, 'white')),
  );
  expect((await reader.readScreenshots(images)).text).toBe('Kumoya Ramen\n\nTrattoria Zaffiro');
});

test('a truncated image fails the import with a message for the user', async () => {
  const image = await renderScreenshot('Kumoya Ramen', 'white');
  await expect(reader.readScreenshots([image.subarray(0, 200)])).rejects.toThrow(ImportError);
});
