import { sql } from 'kysely';
import type { Database } from '../../database/connection';

export interface Replacement {
  keepPlaces(ids: string[]): Promise<void>;
  /** Removes every place that was not kept, and returns their number. */
  removeOtherPlaces(): Promise<number>;
}

/** `connection` must be a single connection, because the kept ids are in a temporary table. */
export async function startReplacement(connection: Database): Promise<Replacement> {
  await sql`
    drop table if exists pg_temp.kept_places;
    create temporary table kept_places (id text collate "C")
  `.execute(connection);

  return {
    async keepPlaces(ids) {
      await sql`insert into kept_places select unnest(${ids}::text[])`.execute(connection);
    },
    async removeOtherPlaces() {
      await sql`analyze kept_places, catalog_places`.execute(connection);
      const { rows } = await sql<{ count: number }>`
        with removed_places as (
          delete from catalog_places
          where not exists (select from kept_places where kept_places.id = catalog_places.id)
          returning row_id
        ), removed_terms as (
          delete from catalog_terms where place_row_id in (select row_id from removed_places)
        )
        select count(*) from removed_places
      `.execute(connection);
      return rows[0]?.count ?? 0;
    },
  };
}
