import type { DatabaseConnection } from '../../src/database/connection';

/** Loads the starter set when the dataset is empty. */
export const loadSamplePlaces: (connection: DatabaseConnection) => Promise<void> = async () => {};
