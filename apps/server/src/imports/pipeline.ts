import type { Candidate } from '@restaurant-list/core/candidate';
import type { Coordinates } from '@restaurant-list/core/geo';
import type { ImportJob } from '@restaurant-list/core/import-job';
import type { MapSource } from '@restaurant-list/core/map-source';
import type { Context } from '../services';
import { extractCandidates } from './extraction/extract-candidates';
import type { FileParser } from './files/file-parser';
import { fetchMapDocument } from './map-lists/fetch-map-document';
import { readSharedText, type SharedText } from './posts/read-shared-text';
import { matchDocument } from './row-matching/match-document';
import type { ScreenshotReader } from './screenshots/screenshot-reader';
import type { SourceDocument } from './source-document';

export interface SourceReaders extends Pick<Context, 'outboundFetch'> {
  screenshotReader: ScreenshotReader;
  fileParser: FileParser;
}

/** Text that names restaurants, or a list or file with one row for each. */
type ImportSource = SharedText | SourceDocument;

export interface MatchResult {
  candidates: Candidate[];
  sourceUrl?: string;
  mapSource?: MapSource;
}

/** The `reading` stage of an import. */
export async function readSource(
  readers: SourceReaders,
  { kind, input, devicePageUrl }: Pick<ImportJob, 'kind' | 'input' | 'devicePageUrl'>,
  uploads: Buffer[],
): Promise<ImportSource> {
  const [bytes] = uploads;
  switch (kind) {
    case 'social': {
      const devicePage =
        devicePageUrl && bytes ? { url: devicePageUrl, html: bytes.toString() } : undefined;
      return readSharedText(readers.outboundFetch, input, devicePage);
    }
    case 'screenshot':
      return { source: await readers.screenshotReader.readScreenshots(uploads) };
    case 'mapList':
      return bytes
        ? readers.fileParser.parseFile({ name: input, bytes })
        : fetchMapDocument(readers, input);
  }
}

/** The `matching` stage of an import. `near` is the user's location. */
export async function matchSource(
  context: Pick<Context, 'database' | 'placeSearch'>,
  importSource: ImportSource,
  near: Coordinates | undefined,
): Promise<MatchResult> {
  if ('places' in importSource) return matchDocument(context, importSource, near);

  const { source, sourceUrl, linkError } = importSource;
  const candidates = await extractCandidates(context, source, near);
  // The words around an unreadable link are enough only when they clearly name a restaurant.
  if (linkError && !candidates.some((candidate) => candidate.selected)) throw linkError;
  return { candidates, sourceUrl };
}
