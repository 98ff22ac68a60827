import Tesseract from 'tesseract.js';
import { ImportError } from '../import-error';
import type { SourceText } from '../source-text';
import {
  convertToGreyscale,
  decodeImage,
  isolateWhiteText,
  type DecodedImage,
} from './image-filters';
import { removeInterfaceText } from './interface-text';
import { startOcrEngine, type OcrEngine } from './ocr-engine';
import { detectPageLayout } from './page-layout';
import { mergeTextLines, toTextLines, type TextLine } from './text-lines';
import { unwrapLines } from './unwrap-lines';

/** Pure white for text that an app draws, and a lower level for text compressed with a video. */
const WHITE_THRESHOLDS = [240, 200];
/** A line read with this confidence is left out of the later passes. */
const FINAL_CONFIDENCE = 75;

export interface ScreenshotReader {
  readScreenshots(images: Uint8Array[]): Promise<SourceText>;
  close(): Promise<void>;
}

/** The OCR workers start with the first screenshot and stay until `close`. */
export function createScreenshotReader(): ScreenshotReader {
  let engine: Promise<OcrEngine> | undefined;

  return {
    async readScreenshots(images) {
      engine ??= startOcrEngine().catch((error: unknown) => {
        // The next import tries again.
        engine = undefined;
        throw error;
      });
      const startedEngine = await engine;
      const posts = [];
      for (const image of images) {
        posts.push(removeInterfaceText(await readScreenshot(startedEngine, image)));
      }
      return {
        text: posts.map(({ text }) => text).join('\n\n'),
        authorHandle: posts[0]?.authorHandle,
        taggedPlaces: [],
      };
    },

    async close() {
      await (await engine)?.stop();
    },
  };
}

async function readScreenshot(engine: OcrEngine, bytes: Uint8Array): Promise<string> {
  const image = await decodeImage(bytes).catch((cause: unknown) => {
    throw new ImportError("Couldn't open this image — try another screenshot", { cause });
  });
  const plainLines = await readPlainText(engine, image);
  const finalBoxes = plainLines
    .filter(({ confidence }) => confidence >= FINAL_CONFIDENCE)
    .map(({ box }) => box);
  const overlayLines = await Promise.all(
    WHITE_THRESHOLDS.map(async (threshold) => {
      const mask = await isolateWhiteText(image, threshold, finalBoxes);
      return toTextLines(await engine.recognizeLines(mask, Tesseract.PSM.SPARSE_TEXT));
    }),
  );
  return unwrapLines(mergeTextLines([...plainLines, ...overlayLines.flat()]), image.raw.width);
}

async function readPlainText(engine: OcrEngine, image: DecodedImage): Promise<TextLine[]> {
  const { isDarkTheme, sections } = detectPageLayout(image);
  // Each section is cropped here, because Tesseract misreads lines under its `rectangle` option.
  const lines = await Promise.all(
    sections.map(async (section) => {
      const greyscale = await convertToGreyscale(image, section, isDarkTheme);
      return toTextLines(await engine.recognizeLines(greyscale, Tesseract.PSM.AUTO), section.top);
    }),
  );
  return lines.flat();
}
