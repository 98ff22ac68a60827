export type DistanceUnit = 'kilometer' | 'mile';

const MAX_SHORT_UNIT_COUNT = 990;

const SCALES = {
  kilometer: { short: { symbol: 'm', meters: 1 }, long: { symbol: 'km', meters: 1000 } },
  mile: { short: { symbol: 'ft', meters: 0.3048 }, long: { symbol: 'mi', meters: 1609.344 } },
};

/** Returns "350 m", "1.2 km", "500 ft" or "48 mi", with a non-breaking space. */
export function formatDistance(distanceMeters: number, unit: DistanceUnit): string {
  const { short, long } = SCALES[unit];
  const shortUnitCount = Math.round(distanceMeters / short.meters / 10) * 10;
  if (shortUnitCount <= MAX_SHORT_UNIT_COUNT) return `${shortUnitCount}\u00a0${short.symbol}`;

  const longUnitCount = distanceMeters / long.meters;
  const roundedCount = Number(longUnitCount.toFixed(longUnitCount < 10 ? 1 : 0));
  return `${roundedCount.toLocaleString()}\u00a0${long.symbol}`;
}
