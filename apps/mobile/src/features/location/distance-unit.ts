import { getLocales } from 'expo-localization';
import type { DistanceUnit } from './format-distance';

const MILE_REGION_CODES = ['US', 'GB'];

/** Browsers report no `measurementSystem`, so there the language's region decides. */
function getDistanceUnit(): DistanceUnit {
  const [{ measurementSystem, regionCode }] = getLocales();
  const usesMiles = measurementSystem
    ? measurementSystem !== 'metric'
    : MILE_REGION_CODES.includes(regionCode ?? '');
  return usesMiles ? 'mile' : 'kilometer';
}

export const DEVICE_DISTANCE_UNIT = getDistanceUnit();
