import {
  CATALOG_PLACE_COLUMNS,
  toCatalogDetails,
} from '../../apps/server/src/catalog/catalog-place';
import { buildVisit } from '../../apps/server/test/builders';
import { seedList, seedPlaces, submitEdits } from '../../apps/server/test/submit-edits';
import type { TestServer, TestUser } from '../../apps/server/test/test-server';

const NOTES: Record<string, string> = {
  Rubirosa: 'Sam says the vodka pie, and to book the early table.',
  Dante: 'Start with a Garibaldi outside.',
  Semma: 'Worth the wait for the gunpowder dosa.',
};

/** Saves the starter set's places in New York, with a list, some notes and a year of visits. */
export async function seedAccount({ database }: TestServer, user: TestUser, visitYear: number) {
  const records = await database
    .selectFrom('catalogPlaces')
    .select(CATALOG_PLACE_COLUMNS)
    .where('city', '=', 'New York')
    .orderBy('id')
    .execute();
  const places = await seedPlaces(
    user,
    records.map((record) => ({ ...toCatalogDetails(record), note: NOTES[record.name] })),
  );
  await seedList(user, { name: 'Date nights', places: places.filter(({ name }) => name in NOTES) });

  for (const [index, place] of places.filter(({ name }) => !(name in NOTES)).entries()) {
    const month = String((place.name.length % 12) + 1).padStart(2, '0');
    const visit = buildVisit(place.providerPlaceId, {
      date: `${visitYear}-${month}-15`,
      rating: 3 + (index % 3),
    });
    await submitEdits(user, { type: 'visit.log', visit, timeZone: 'UTC' });
  }
  return places;
}
