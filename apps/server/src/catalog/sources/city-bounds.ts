import { toNameKey } from '@restaurant-list/core/names';
import { clamp } from 'es-toolkit';
import { SetupError } from '../../command';
import { getBoundingBox, type BoundingBox } from '../cells';
import { estimateCityRadiusMeters, loadGazetteer, type City } from '../gazetteer';

const SUBURB_RADIUS_FACTOR = 1.5;
const MIN_RADIUS_METERS = 5000;
const MAX_RADIUS_METERS = 30_000;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Resolves "Lisbon", "Paris, US" or "Portland, ME". The largest city of the name is the default. */
export async function findCityBounds(
  text: string,
): Promise<{ name: string; boundingBox: BoundingBox }> {
  const [name = '', ...qualifiers] = text.split(',');
  const gazetteer = await loadGazetteer();
  const city = gazetteer
    .findCities(name)
    .find((candidate) => qualifiers.every((qualifier) => isLocatedIn(candidate, qualifier)));
  if (!city) {
    throw new SetupError(
      `Unknown city "${text}". Check the spelling, or give the area as --bbox=WEST,SOUTH,EAST,NORTH.`,
    );
  }

  const radiusMeters = estimateCityRadiusMeters(city) * SUBURB_RADIUS_FACTOR;
  return {
    name: `${city.name}, ${countryNames.of(city.country)}`,
    boundingBox: getBoundingBox(city, clamp(radiusMeters, MIN_RADIUS_METERS, MAX_RADIUS_METERS)),
  };
}

function isLocatedIn({ country, region }: City, qualifier: string): boolean {
  return [country, region, countryNames.of(country) ?? '']
    .map(toNameKey)
    .includes(toNameKey(qualifier));
}
