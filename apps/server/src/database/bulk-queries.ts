import { snakeCase } from 'es-toolkit';
import { sql, type Expression, type Insertable, type SqlBool } from 'kysely';
import type { Database } from './connection';
import type { Tables } from './tables';

// A statement takes at most 65,535 parameters, so these pass any number of values as one.

export function equalsAny(column: string, values: string[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Inserts `rows`, replacing those that have the same `keyColumns`. Keys must not repeat. */
export async function upsertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  keyColumns: (keyof Tables[Table] & string)[],
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const columnNames = Object.keys(rows[0]);
  const columns = columnNames.map((name) => sql.ref(name));
  const fields = columnNames.map(
    (name) => sql`${sql.lit(snakeCase(name))}, element -> ${sql.lit(name)}`,
  );
  await sql`
    insert into ${sql.table(table)} (${sql.join(columns)})
    select ${sql.join(columns)}
    from jsonb_array_elements(${JSON.stringify(rows)}) as element,
      jsonb_populate_record(null::${sql.table(table)}, jsonb_build_object(${sql.join(fields)}))
    on conflict (${sql.join(keyColumns.map((name) => sql.ref(name)))})
    do update set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}
  `.execute(database);
}
