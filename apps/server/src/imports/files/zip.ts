import { buffer } from 'node:stream/consumers';
import { sumBy } from 'es-toolkit';
import yauzl, { type Entry } from 'yauzl';
import { ImportError } from '../import-error';

export const UNPACKED_TOO_LARGE_MESSAGE =
  'This zip file is larger than 100 MB when unpacked. In Google Takeout, export only Saved and Maps (your places).';
export const DAMAGED_ZIP_MESSAGE =
  'This zip file is damaged or protected by a password. Download it again.';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const MAX_ENTRY_COUNT = 5000;

export interface ImportFile {
  name: string;
  bytes: Buffer;
}

export function isZip(bytes: Buffer): boolean {
  return ['504b0304', '504b0506'].includes(bytes.toString('hex', 0, 4));
}

/** Unpacks the files whose path `shouldUnpack` accepts. */
export async function unpackZip(
  bytes: Buffer,
  shouldUnpack: (path: string) => boolean,
): Promise<ImportFile[]> {
  try {
    const zipFile = await yauzl.fromBufferPromise(bytes);
    if (zipFile.entryCount > MAX_ENTRY_COUNT) {
      throw new ImportError('This zip file holds more than 5,000 files.');
    }
    const entries: Entry[] = [];
    for await (const entry of zipFile.eachEntry()) entries.push(entry);

    // The declared sizes are binding: yauzl aborts an entry that inflates past its own.
    const unpackedBytes = sumBy(entries, (entry) => entry.uncompressedSize);
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw new ImportError(UNPACKED_TOO_LARGE_MESSAGE);

    const files: ImportFile[] = [];
    for (const entry of entries.filter(({ fileName }) => shouldUnpack(fileName))) {
      const stream = await zipFile.openReadStreamPromise(entry);
      files.push({ name: entry.fileName, bytes: await buffer(stream) });
    }
    return files;
  } catch (cause) {
    throw cause instanceof ImportError ? cause : new ImportError(DAMAGED_ZIP_MESSAGE, { cause });
  }
}
