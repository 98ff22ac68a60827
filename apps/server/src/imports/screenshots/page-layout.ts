import type { Region } from 'sharp';
import type { DecodedImage } from './image-filters';

const MIN_LINE_COUNT_TO_SPLIT = 16;
const MAX_DARK_LEVEL = 100;

export interface PageLayout {
  isDarkTheme: boolean;
  /** The whole image, or two parts with as many lines of text each, to read in parallel. */
  sections: Region[];
}

/** Reads the layout from the rows of one colour, which are the gaps between lines of text. */
export function detectPageLayout({ pixels, raw }: DecodedImage): PageLayout {
  const { width, height, channels } = raw;
  const gaps: { y: number; level: number }[] = [];
  let wasBlank = true;
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width * channels, (y + 1) * width * channels);
    // A row of one colour equals itself shifted by one pixel.
    const isBlank = row.subarray(channels).equals(row.subarray(0, -channels));
    if (isBlank && !wasBlank) gaps.push({ y, level: Math.max(...row.subarray(0, channels)) });
    wasBlank = isBlank;
  }

  const toSection = (top: number, bottom: number) => ({
    left: 0,
    top,
    width,
    height: bottom - top,
  });
  const middleGap = gaps.length >= MIN_LINE_COUNT_TO_SPLIT && gaps[Math.floor(gaps.length / 2)];
  return {
    isDarkTheme: gaps.filter(({ level }) => level <= MAX_DARK_LEVEL).length > gaps.length / 2,
    sections: middleGap
      ? [toSection(0, middleGap.y + 1), toSection(middleGap.y, height)]
      : [toSection(0, height)],
  };
}
