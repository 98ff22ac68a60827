import type { Database } from '../../database/connection';

/** The credit lines of open data publishers, by the prefix of their ids. */
const KNOWN_ATTRIBUTIONS = new Map([
  ['osm', '© OpenStreetMap contributors'],
  ['overture', 'Overture Maps Foundation, overturemaps.org'],
  ['fsq', '© Foursquare Labs, Inc.'],
  ['nyc', 'NYC Department of Health and Mental Hygiene'],
  ['sf', 'DataSF; © OpenStreetMap contributors'],
  ['chicago', 'City of Chicago'],
  ['dinesafe', 'Toronto Public Health, Open Government Licence – Toronto'],
  ['fhrs', 'Food Standards Agency, Open Government Licence v3.0'],
  ['jp', 'Japan Food Facilities'],
  ['tw', 'Taipei City Government'],
  ['seoul', 'Seoul Metropolitan Government'],
]);

/** Stores `customAttribution` for each source, or else its known credit line if it has none yet. */
export async function saveAttributions(
  database: Database,
  sourceNames: Set<string>,
  customAttribution: string | undefined,
): Promise<void> {
  for (const name of sourceNames) {
    const attribution = customAttribution ?? KNOWN_ATTRIBUTIONS.get(name);
    if (!attribution) continue;
    await database
      .insertInto('catalogSources')
      .values({ name, attribution })
      .onConflict((conflict) =>
        customAttribution
          ? conflict.column('name').doUpdateSet({ attribution })
          : conflict.doNothing(),
      )
      .execute();
  }
}
