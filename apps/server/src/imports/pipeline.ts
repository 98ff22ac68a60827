import type { Candidate } from '@restaurant-list/core/candidate';
import type { MapSource } from '@restaurant-list/core/map-source';
import type { Context } from '../services';
import { extractCandidates } from './extraction/extract-candidates';
import type { FileParser } from './files/file-parser';
import { markMatching } from './job-leases';
import { findUploads } from './job-queries';
import { fetchMapDocument } from './map-lists/fetch-map-document';
import { matchDocument } from './map-lists/match-document';
import { readSharedText } from './posts/read-shared-text';
import type { ScreenshotReader } from './screenshots/screenshot-reader';
import type { SourceText } from './source-text';
import type { ImportJobRow } from './tables';

export interface PipelineContext extends Context {
  screenshotReader: ScreenshotReader;
  fileParser: FileParser;
}

export interface PipelineResult {
  candidates: Candidate[];
  sourceUrl?: string;
  mapSource?: MapSource;
}

/** Reads the job's source, extracts its restaurants and matches them. */
export function findCandidates(
  context: PipelineContext,
  job: ImportJobRow,
): Promise<PipelineResult> {
  switch (job.kind) {
    case 'social':
      return processSharedText(context, job);
    case 'screenshot':
      return processScreenshots(context, job);
    case 'mapList':
      return processMapSource(context, job);
  }
}

async function processSharedText(
  context: PipelineContext,
  job: ImportJobRow,
): Promise<PipelineResult> {
  const devicePage = job.devicePageUrl
    ? {
        url: job.devicePageUrl,
        html: Buffer.concat(await findUploads(context.database, job.id)).toString(),
      }
    : undefined;
  const { source, sourceUrl, linkError } = await readSharedText(
    context.outboundFetch,
    job.input,
    devicePage,
  );
  const candidates = await matchSource(context, job, source);
  // The words around an unreadable link are enough only when they clearly name a restaurant.
  if (linkError && !candidates.some((candidate) => candidate.selected)) throw linkError;
  return { candidates, sourceUrl };
}

async function processScreenshots(
  context: PipelineContext,
  job: ImportJobRow,
): Promise<PipelineResult> {
  const images = await findUploads(context.database, job.id);
  const source = await context.screenshotReader.readScreenshots(images);
  return { candidates: await matchSource(context, job, source) };
}

async function processMapSource(
  context: PipelineContext,
  job: ImportJobRow,
): Promise<PipelineResult> {
  const [bytes] = await findUploads(context.database, job.id);
  const document = bytes
    ? await context.fileParser.parseFile({ name: job.input, bytes })
    : await fetchMapDocument(context, job.input);
  await markMatching(context.database, job);
  return matchDocument(context, document, job.near ?? undefined);
}

async function matchSource(
  context: PipelineContext,
  job: ImportJobRow,
  source: SourceText,
): Promise<Candidate[]> {
  await markMatching(context.database, job);
  return extractCandidates(context, source, job.near ?? undefined);
}
