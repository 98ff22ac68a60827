import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeEach } from 'vitest';
import { parseLoadArguments } from '../src/catalog/loading/load-arguments';
import { runLoad } from '../src/catalog/loading/load-command';
import type { Database } from '../src/database/connection';
import type { Environment } from '../src/environment';

/** Empties the dataset before each test, and returns functions that load it as the command does. */
export async function setUpCatalogLoader(database: Database) {
  const directory = await mkdtemp(join(tmpdir(), 'catalog-'));
  afterAll(() => rm(directory, { recursive: true }));
  beforeEach(async () => {
    await sql`
      delete from catalog_places; delete from catalog_terms;
      delete from catalog_areas; delete from catalog_sources
    `.execute(database);
  });

  return {
    async writeDataFile(name: string, content: string | Uint8Array) {
      const path = join(directory, name);
      await writeFile(path, content);
      return path;
    },

    /** Runs `places:load` with `args`, and returns what it prints. */
    async loadPlaces(args: string[], environment: Environment = {}) {
      const lines: string[] = [];
      await runLoad(database, await parseLoadArguments(args, environment), (line) =>
        lines.push(line),
      );
      return lines.join('\n');
    },

    listPlaces: () => database.selectFrom('catalogPlaces').selectAll().orderBy('id').execute(),
  };
}
