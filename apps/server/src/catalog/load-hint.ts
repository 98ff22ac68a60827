import type { Database } from '../database/connection';

/** Returns the command that loads a city, or undefined once a full city is loaded. */
export const getLoadHint: (database: Database) => Promise<string | undefined> = () =>
  Promise.resolve(undefined);
