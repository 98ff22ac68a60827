import { ApiError } from '@restaurant-list/core/api-error';
import type { Coordinates } from '@restaurant-list/core/geo';
import {
  getImportKind,
  IMPORT_CAP_CODE,
  importJobSchema,
  MAX_SCREENSHOT_BYTES,
  MAX_SCREENSHOT_COUNT,
  SCREENSHOT_TOO_LARGE_MESSAGE,
  TOO_MANY_SCREENSHOTS_MESSAGE,
  type ImportJob,
  type ImportRequest,
} from '@restaurant-list/core/import-job';
import { MINUTE_MS } from '@restaurant-list/core/time';
import type { ApiClient } from '../../data/api-client';
import { getDeviceTimeZone } from '../../data/time-zone';
import { fetchDevicePage } from './device-page';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

interface TextSource {
  requestId?: string;
  text: string;
}

interface UploadSource {
  requestId?: string;
  path: '/imports/screenshot' | '/imports/file';
  /** Each is a File: the browser's, or expo-file-system's on a phone. */
  files: Blob[];
}

export type ImportSource = TextSource | UploadSource;

export async function requestImport(
  api: ApiClient,
  source: ImportSource,
  near: Coordinates | undefined,
): Promise<ImportJob> {
  if ('text' in source) {
    const body = toImportRequest(source, near);
    return api.requestJson({ method: 'POST', path: '/imports', body, schema: importJobSchema });
  }
  if (source.path === '/imports/screenshot') assertScreenshotLimits(source.files);
  return api.requestJson({
    method: 'POST',
    path: source.path,
    body: toUploadForm(source, near),
    timeoutMs: UPLOAD_TIMEOUT_MS,
    schema: importJobSchema,
  });
}

/** When the server was refused the post's page, this device fetches it and the job runs again. */
export async function fetchImportJob(api: ApiClient, jobId: string): Promise<ImportJob> {
  const path = `/imports/${encodeURIComponent(jobId)}`;
  const job = await api.requestJson({ path, schema: importJobSchema });
  const html =
    job.status === 'failed' && job.devicePageUrl && (await fetchDevicePage(job.devicePageUrl));
  if (!html) return job;
  return api.requestJson({
    method: 'POST',
    path: `${path}/page`,
    body: { html },
    schema: importJobSchema,
  });
}

export function isImportCapError(error: unknown): boolean {
  return error instanceof ApiError && error.code === IMPORT_CAP_CODE;
}

function toImportRequest({ requestId, text }: TextSource, near?: Coordinates): ImportRequest {
  return { requestId, kind: getImportKind(text), input: text, timeZone: getDeviceTimeZone(), near };
}

function toUploadForm({ requestId, files }: UploadSource, near?: Coordinates): FormData {
  const form = new FormData();
  const fields = { requestId, timeZone: getDeviceTimeZone(), lat: near?.lat, lng: near?.lng };
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  for (const file of files) form.append('file', file);
  return form;
}

/** Gives the server's refusal without the wait for the upload. */
function assertScreenshotLimits(images: Blob[]): void {
  if (images.length > MAX_SCREENSHOT_COUNT) {
    throw new ApiError(413, 'upload_too_large', TOO_MANY_SCREENSHOTS_MESSAGE);
  }
  if (images.some((image) => image.size > MAX_SCREENSHOT_BYTES)) {
    throw new ApiError(413, 'upload_too_large', SCREENSHOT_TOO_LARGE_MESSAGE);
  }
}
