import { confirmationSchema, importSummarySchema } from '@restaurant-list/core/import-confirmation';
import type { z } from 'zod';
import type { TestUser } from './test-server';

export async function confirmImport(
  user: TestUser,
  job: { id: string },
  confirmation: z.input<typeof confirmationSchema> = { destination: { type: 'sourceLists' } },
) {
  const { status, body } = await user.post(`/imports/${job.id}/confirm`, confirmation);
  if (status !== 200) throw new Error(`Confirming returned ${status}: ${body.message}`);
  return importSummarySchema.parse(body);
}
