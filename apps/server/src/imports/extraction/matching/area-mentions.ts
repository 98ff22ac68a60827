import type { CatalogPlace } from '../../../catalog/catalog-place';
import type { Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { THRESHOLDS } from '../weights';
import type { Landmark } from './landmarks';
import type { Match } from './matches';
import { listAreaKeys } from './place-profile';

/** The last letters allow for a city's initials, as in "@bryantparknyc". */
const LANDMARK_ENDING =
  /(park|square|village|plaza|center|centre|avenue|street|heights|tower|terminal|museum|mall)[^aeiou]{0,3}$/;
const MIN_DISTRICT_KEY_LENGTH = 4;

/** The districts and cities that the text states, and those of the records that it retrieved. */
export function collectAreaKeys(places: CatalogPlace[], { localities }: ParsedText): Set<string> {
  return new Set([
    ...listAreaKeys(places),
    ...localities
      .filter(({ usage, city }) => usage !== 'passing' || city.isDistrict)
      .map(({ key }) => key),
  ]);
}

/** True for a district or a landmark, which often shares its name with the cafés around it. */
export function isAreaMention(
  { key }: Mention,
  matches: Match[],
  areaKeys: Set<string>,
  landmarks: Landmark[],
): boolean {
  const isLandmark =
    LANDMARK_ENDING.test(key) || landmarks.some((landmark) => landmark.key === key);
  const isConfirmedRestaurant = matches.some(
    ({ nameScore, addressAgreement }) =>
      nameScore === 0 ||
      (addressAgreement === 'sameBuilding' && nameScore >= THRESHOLDS.partialName),
  );
  return (
    areaKeys.has(key) || isDistrictWithCity(key, areaKeys) || (isLandmark && !isConfirmedRestaurant)
  );
}

/** True for "sohonyc". */
function isDistrictWithCity(key: string, areaKeys: Set<string>): boolean {
  for (let index = MIN_DISTRICT_KEY_LENGTH; index < key.length; index++) {
    if (areaKeys.has(key.slice(0, index)) && areaKeys.has(key.slice(index))) return true;
  }
  return false;
}
