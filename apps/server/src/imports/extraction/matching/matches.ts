import type { CatalogPlace } from '../../../catalog/catalog-place';
import { compareAddresses, type AddressAgreement, type StreetAddress } from '../text/addresses';
import type { Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { classifyWord } from '../text/word-classes';
import { ADDRESS_WEIGHTS, NAME_WEIGHTS, THRESHOLDS } from '../weights';
import type { Landmark } from './landmarks';
import { scoreOwnLandmarks, scoreProximity, scoreRegion } from './location-scores';
import { compareNames } from './name-comparison';
import type { PlaceProfile } from './place-profile';

const MIN_REST_BYTES = 6;
const ADDRESS_AGREEMENTS = ['sameBuilding', 'sameStreet', 'different'] as const;

/** A record that a mention may name. */
export interface Match {
  place: CatalogPlace;
  /** The evidence that, if the mention names a restaurant, it is this one. */
  identity: number;
  /** Orders the branches of one name. It does not count as evidence for the name. */
  proximity: number;
  nameScore: number;
  specificity: number;
  regionScore: number;
  addressAgreement: AddressAgreement;
}

/** Where the text says that a mention is. */
export interface LocationHints {
  ownAddresses: StreetAddress[];
  ownLandmarks: Landmark[];
  /** All of the text's landmarks, whichever name they follow. */
  landmarks: Landmark[];
}

/** Returns undefined for an implausible record. */
export function scoreMatch(
  mention: Mention,
  profile: PlaceProfile,
  { ownAddresses, ownLandmarks, landmarks }: LocationHints,
  parsed: ParsedText,
): Match | undefined {
  const { place } = profile;
  const name = compareWithBestName(mention, profile);
  if (name.specificity === 0 || name.score < THRESHOLDS.comparableName) return undefined;

  const addressAgreement = getAddressAgreement(profile, ownAddresses, parsed);
  const regionScore =
    addressAgreement === 'sameBuilding' ? 0 : scoreRegion(mention, profile, parsed);
  const nameScore = name.score + mention.boundaryScore;
  const identity =
    nameScore +
    (isRestOfNameInText(mention, profile, parsed) ? NAME_WEIGHTS.restInText : 0) +
    NAME_WEIGHTS.specificityScale * name.specificity +
    ADDRESS_WEIGHTS[addressAgreement] +
    (addressAgreement === 'unknown' ? scoreOwnLandmarks(place, ownLandmarks) : 0) +
    regionScore;
  // The same name is worth showing as an alternative even in another city.
  if (identity < THRESHOLDS.alternativeIdentity && nameScore < 0) return undefined;

  return {
    place,
    identity,
    regionScore,
    proximity: scoreProximity(mention, profile, landmarks, parsed),
    nameScore,
    specificity: name.specificity,
    addressAgreement,
  };
}

function compareWithBestName({ key }: Mention, { names, classify }: PlaceProfile) {
  let best = { score: -Infinity, specificity: 0 };
  for (const name of names) {
    const { score, specificity } = compareNames(key, name.words, classify);
    if (score + name.score > best.score) best = { score: score + name.score, specificity };
  }
  return best;
}

/** True for "Cipriani Downtown" when the mention is "Cipriani" and the text says "downtown". */
function isRestOfNameInText(
  { key }: Mention,
  { names, classify }: PlaceProfile,
  parsed: ParsedText,
): boolean {
  const [leadingWords = [], ...laterRuns] = compareNames(
    key,
    names[0]?.words ?? [],
    classify,
  ).extraRuns;
  const rest = laterRuns.flat().filter((word) => classify(word) !== 'filler');
  const restKey = rest.join('');
  return (
    leadingWords.length === 0 &&
    Buffer.byteLength(restKey) >= MIN_REST_BYTES &&
    rest.some((word) => classifyWord(word) === 'distinctive') &&
    parsed.foldedText.includes(restKey)
  );
}

/** Any address in the text can confirm a record, but only the mention's own can contradict it. */
function getAddressAgreement(
  { address }: PlaceProfile,
  ownAddresses: StreetAddress[],
  { addresses }: ParsedText,
): AddressAgreement {
  if (ownAddresses.length === 0) {
    const isInText = addresses.some((other) => compareAddresses(other, address) === 'sameBuilding');
    return isInText ? 'sameBuilding' : 'unknown';
  }
  const agreements = ownAddresses.map((other) => compareAddresses(other, address));
  return ADDRESS_AGREEMENTS.find((agreement) => agreements.includes(agreement)) ?? 'unknown';
}
