import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import Tesseract from 'tesseract.js';

/** Leaves one core for requests, which a burst of screenshots would otherwise delay. */
const WORKER_COUNT = availableParallelism() > 2 ? 2 : 1;
const LANGUAGES = ['eng', 'jpn'];
/** The models that tesseract.js would otherwise download. */
const MODEL_VERSION = '4.0.0_best_int';

export type OcrEngine = Awaited<ReturnType<typeof startOcrEngine>>;

/** Starts Tesseract in worker threads, which take images from one queue. */
export async function startOcrEngine() {
  const scheduler = Tesseract.createScheduler();
  for (const worker of await startWorkers()) scheduler.addWorker(worker);

  return {
    async recognizeLines(image: Buffer, mode: Tesseract.PSM): Promise<Tesseract.Line[]> {
      // Every image has dark text already. Inversion would read each doubtful line a second time.
      const options = { rotateAuto: false, tessedit_pageseg_mode: mode, tessedit_do_invert: '0' };
      const output = { text: false, blocks: true };
      const { data } = await scheduler.addJob('recognize', image, options, output);
      return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
    },

    async stop(): Promise<void> {
      await scheduler.terminate();
    },
  };
}

/** tesseract.js loads every language from one directory, but each is an npm package of its own. */
async function startWorkers(): Promise<Tesseract.Worker[]> {
  const langPath = await mkdtemp(join(tmpdir(), 'restaurant-list-ocr-'));
  try {
    await Promise.all(LANGUAGES.map((language) => copyLanguageData(language, langPath)));
    return await Promise.all(Array.from({ length: WORKER_COUNT }, () => startWorker(langPath)));
  } finally {
    await rm(langPath, { recursive: true });
  }
}

function copyLanguageData(language: string, outputDirectory: string): Promise<void> {
  const fileName = `${language}.traineddata.gz`;
  const modulePath = `@tesseract.js-data/${language}/${MODEL_VERSION}/${fileName}`;
  const sourcePath = createRequire(import.meta.url).resolve(modulePath);
  return copyFile(sourcePath, join(outputDirectory, fileName));
}

async function startWorker(langPath: string): Promise<Tesseract.Worker> {
  const worker = await Tesseract.createWorker(LANGUAGES, Tesseract.OEM.LSTM_ONLY, {
    langPath,
    cacheMethod: 'none',
    // A failed job rejects its promise. Without a handler it would also end the process.
    errorHandler: () => {},
  });
  await worker.setParameters({ user_defined_dpi: '300', debug_file: '/dev/null' });
  return worker;
}
