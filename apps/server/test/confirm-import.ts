import { confirmationSchema, importSummarySchema } from '@restaurant-list/core/import-confirmation';
import type { z } from 'zod';
import { requestUpload, waitForImport } from './run-import';
import type { TestUser } from './test-server';

/** Returns the job once it has stopped running. */
export async function runFileImport(
  user: TestUser,
  name: string,
  text: string,
  fields?: Record<string, string>,
) {
  const { body } = await requestUpload(user, '/imports/file', [new File([text], name)], fields);
  return waitForImport(user, body.id);
}

export async function confirmImport(
  user: TestUser,
  job: { id: string },
  confirmation: z.input<typeof confirmationSchema> = { destination: { type: 'sourceLists' } },
) {
  const { status, body } = await user.post(`/imports/${job.id}/confirm`, confirmation);
  if (status !== 200) throw new Error(`Confirming returned ${status}: ${body.message}`);
  return importSummarySchema.parse(body);
}
