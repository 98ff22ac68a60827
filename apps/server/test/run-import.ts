import { setTimeout as delay } from 'node:timers/promises';
import {
  importJobSchema,
  isRunningStatus,
  type ImportRequest,
} from '@restaurant-list/core/import-job';
import type { TestUser } from './test-server';

const POLL_INTERVAL_MS = 20;

/** Returns the response whatever its status. */
export function requestImport(user: TestUser, input: string, fields: Partial<ImportRequest> = {}) {
  return user.post('/imports', { kind: 'social', input, timeZone: 'UTC', ...fields });
}

/** Returns the response whatever its status. */
export function requestUpload(
  user: TestUser,
  path: '/imports/screenshot' | '/imports/file',
  files: File[],
  fields: Record<string, string> = {},
) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ timeZone: 'UTC', ...fields })) {
    form.append(name, value);
  }
  for (const file of files) form.append('file', file);
  return user.post(path, form);
}

/** Returns the job once it has stopped running. */
export async function waitForImport(user: TestUser, jobId: string) {
  for (;;) {
    const job = importJobSchema.parse((await user.get(`/imports/${jobId}`)).body);
    if (!isRunningStatus(job.status)) return job;
    await delay(POLL_INTERVAL_MS);
  }
}

export async function runImport(user: TestUser, input: string, fields?: Partial<ImportRequest>) {
  const { status, body } = await requestImport(user, input, fields);
  if (status !== 200) throw new Error(`POST /imports returned ${status}: ${body.message}`);
  return waitForImport(user, body.id);
}

export async function runFileImport(
  user: TestUser,
  name: string,
  text: string,
  fields?: Record<string, string>,
) {
  const { body } = await requestUpload(user, '/imports/file', [new File([text], name)], fields);
  return waitForImport(user, body.id);
}
