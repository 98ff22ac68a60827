import type { Cursor } from '@restaurant-list/core/sync';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';

/** The versions after `baseVersion`, up to and including that of `cursor`. */
export interface VersionRange {
  baseVersion: number;
  cursor: Cursor;
}

/** Returns what a device at `deviceCursor` lacks, or undefined when it is current. */
export function getMissingRange(
  deviceCursor: Cursor | undefined,
  cursor: Cursor,
): VersionRange | undefined {
  if (deviceCursor?.generation !== cursor.generation || deviceCursor.version > cursor.version) {
    return { baseVersion: 0, cursor };
  }
  return deviceCursor.version < cursor.version
    ? { baseVersion: deviceCursor.version, cursor }
    : undefined;
}

export function isInRange({ baseVersion, cursor }: VersionRange): Expression<SqlBool> {
  return sql`version > ${baseVersion} and version <= ${cursor.version}`;
}

/**
 * Shortens `range` to its oldest rows that weigh about `maxWeight`, and returns their weight.
 * Each of `tableQueries` selects the `version` and `weight` of one table's rows in the scope.
 */
export async function limitRange(
  database: Database,
  range: VersionRange,
  maxWeight: number,
  tableQueries: RawBuilder<unknown>[],
): Promise<{ range: VersionRange; weight: number }> {
  const oldestRows = tableQueries.map(
    (query) => sql`(${query} and ${isInRange(range)} order by version limit ${maxWeight})`,
  );
  const { rows } = await sql<{ version: number; totalWeight: number }>`
    select version, total_weight
    from (
      select version, weight, sum(weight) over (order by version) as total_weight
      from (${sql.join(oldestRows, sql` union all `)}) as changes
    ) as totals
    where total_weight - weight < ${maxWeight}
    order by version desc
    limit 1
  `.execute(database);

  const { version, totalWeight } = rows[0] ?? { version: 0, totalWeight: 0 };
  if (totalWeight < maxWeight) return { range, weight: totalWeight };
  return { range: { ...range, cursor: { ...range.cursor, version } }, weight: totalWeight };
}
