import { sql, type SelectQueryBuilder } from 'kysely';

/** Returns the number of rows that `query`, which selects no columns, matches. */
export async function countRows<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
): Promise<number> {
  const { rowCount } = await query
    .select(sql<number>`count(*)`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}
