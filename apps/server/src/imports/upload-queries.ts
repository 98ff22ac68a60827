import type { Database } from '../database/connection';

export async function insertUploads(
  database: Database,
  jobId: string,
  uploads: Buffer[],
): Promise<void> {
  for (const [position, bytes] of uploads.entries()) {
    await database.insertInto('importUploads').values({ jobId, position, bytes }).execute();
  }
}

export async function findUploads(database: Database, jobId: string): Promise<Buffer[]> {
  const rows = await database
    .selectFrom('importUploads')
    .select('bytes')
    .where('jobId', '=', jobId)
    .orderBy('position')
    .execute();
  return rows.map((row) => row.bytes);
}

export async function deleteUploads(database: Database, jobId: string): Promise<void> {
  await database.deleteFrom('importUploads').where('jobId', '=', jobId).execute();
}
