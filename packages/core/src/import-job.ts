import { z } from 'zod';
import { candidateSchema } from './candidate';
import { coordinatesSchema } from './geo';
import { importSummarySchema } from './import-confirmation';
import { parseMapLink } from './map-link';
import { mapSourceSchema } from './map-source';
import { textSchema } from './text';
import { timestampSchema, timeZoneSchema } from './time';

export const MAX_IMPORT_TEXT_LENGTH = 20_000;
export const MAX_SCREENSHOT_COUNT = 10;
export const MAX_SCREENSHOT_BYTES = 15 * 1024 * 1024;

/** More text than this around a link is a caption that only mentions the link. */
export const MAX_LINK_COMMENT_LENGTH = 280;

/** Instagram and Google answer a browser's User-Agent with an empty script page. */
export const PAGE_REQUEST_HEADERS = { 'user-agent': 'RestaurantList/1.0', 'accept-language': 'en' };

export const UNREADABLE_POST_MESSAGE = "Couldn't read this post — try a screenshot";
export const TOO_MANY_SCREENSHOTS_MESSAGE = `Choose at most ${MAX_SCREENSHOT_COUNT} screenshots`;
export const SCREENSHOT_TOO_LARGE_MESSAGE = 'This image is over 15 MB. Choose a smaller one.';

/** The `code` of the 402 response, and the `errorCode` of a job that reached review past the cap. */
export const IMPORT_CAP_CODE = 'import_cap_reached';
export const IMPORT_CAP_MESSAGE = "You've used this month's free magic imports";

export const RUNNING_STATUSES = ['queued', 'reading', 'matching'] as const;
export type RunningStatus = (typeof RUNNING_STATUSES)[number];

export const importJobSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  kind: z.enum(['social', 'screenshot', 'mapList']),
  /** The link or text, or the name of the first uploaded file. */
  input: z.string(),
  status: z.enum([...RUNNING_STATUSES, 'review', 'done', 'failed']),
  candidates: z.array(candidateSchema),
  error: z.string().nullable(),
  errorCode: z.string().nullable(),
  /** The link to the post or article, which becomes part of each place's tip. */
  sourceUrl: z.string().nullable(),
  /** On a failed job, a public page that was refused to the server and that a phone can fetch. */
  devicePageUrl: z.string().nullable(),
  mapSource: mapSourceSchema.nullable(),
  /** The result of confirming. */
  summary: importSummarySchema.nullable(),
  createdAt: timestampSchema,
});
export type ImportJob = z.infer<typeof importJobSchema>;
export type ImportKind = ImportJob['kind'];
export type ImportStatus = ImportJob['status'];

const unfinishedImportSchema = importJobSchema
  .pick({ id: true, kind: true, input: true, status: true, createdAt: true })
  .extend({ candidateCount: z.int() });
export type UnfinishedImport = z.infer<typeof unfinishedImportSchema>;

export const unfinishedImportsSchema = z.object({ imports: z.array(unfinishedImportSchema) });

export const importInputSchema = textSchema
  .trim()
  .min(1, 'Paste a link or some text')
  .max(MAX_IMPORT_TEXT_LENGTH, 'Use at most 20,000 characters');

export const importRequestSchema = z.object({
  /** An idempotency key: repeating a request with the same value returns the first job. */
  requestId: z.uuid().optional(),
  kind: importJobSchema.shape.kind.exclude(['screenshot']),
  input: importInputSchema,
  timeZone: timeZoneSchema,
  near: coordinatesSchema.optional(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

export function isRunningStatus(status: ImportStatus): status is RunningStatus {
  return RUNNING_STATUSES.some((runningStatus) => runningStatus === status);
}

/** Only magic imports count toward the monthly cap. */
export function isMagicImport(kind: ImportKind): boolean {
  return kind !== 'mapList';
}

/** Decides how pasted or shared `text` is imported. */
export function getImportKind(text: string): ImportRequest['kind'] {
  const comment = text.replace(/https?:\/\/\S+/gi, '');
  return comment.length <= MAX_LINK_COMMENT_LENGTH && parseMapLink(text) ? 'mapList' : 'social';
}
