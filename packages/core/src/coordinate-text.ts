import { coordinatesSchema, type Coordinates } from './geo';
import { normalizeText } from './text';

const DEGREES = /^([+-]?\d{1,3}(?:[.,]\d+)?(?:e[+-]?\d+)?)°?([NSEW])?$/i;

/** Returns undefined for values out of range, and for 0,0, which exports write for "unknown". */
export function toCoordinates(lat: unknown, lng: unknown): Coordinates | undefined {
  return lat === 0 && lng === 0 ? undefined : coordinatesSchema.safeParse({ lat, lng }).data;
}

/** Reads decimal degrees as people type them: "41.9", "41,9" or "41.9° N". */
export function parseCoordinates(latText: string, lngText: string): Coordinates | undefined {
  return toCoordinates(parseDegrees(latText), parseDegrees(lngText));
}

/** Reads latitude and longitude from one string: "41.9, 12.49" or "41,9; 12,49". */
export function parseCoordinatePair(text: string): Coordinates | undefined {
  const separator = [';', ', '].find((candidate) => text.includes(candidate)) ?? ',';
  const [latText = '', lngText = '', extraText] = text.split(separator, 3);
  return extraText === undefined ? parseCoordinates(latText, lngText) : undefined;
}

function parseDegrees(text: string): number | undefined {
  const [, digits, hemisphere = ''] =
    DEGREES.exec(normalizeText(text, 'NFKC').replace(/\s/g, '').replace('−', '-')) ?? [];
  if (digits === undefined) return undefined;
  const degrees = Number(digits.replace(',', '.'));
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}
