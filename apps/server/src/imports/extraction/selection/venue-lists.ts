import { uniqWith } from 'es-toolkit';
import { isPartialWord, type Resolution } from '../matching/resolutions';
import type { Mention } from '../text/mentions';
import { isOverlapping } from '../text/tokens';
import { SALIENCE_WEIGHTS, THRESHOLDS, type Cue } from '../weights';

interface ListRule {
  cue: Cue;
  minMatchCount: number;
  minMatchShare: number;
}

/** Tells a list of restaurants from a list of dishes by how many of its items the catalog has. */
export function findListedMentions(resolutions: Resolution[], hasMarkedVenue: boolean) {
  const headings = findItems(resolutions, {
    cue: 'heading',
    minMatchCount: 2,
    minMatchShare: 0.25,
  });
  const lines = findItems(resolutions, {
    cue: 'listItem',
    minMatchCount: hasMarkedVenue ? 3 : 2,
    minMatchShare: hasMarkedVenue ? 0.45 : 0.35,
  });
  // Dishes are seldom numbered without their restaurant being marked, so one match is enough.
  const numberedLines = hasMarkedVenue
    ? []
    : findItems(resolutions, { cue: 'numberedItem', minMatchCount: 1, minMatchShare: 0.25 });
  return {
    listItems: new Set([...headings, ...lines, ...numberedLines]),
    proseNames: new Set(hasMarkedVenue ? [] : findProseNames(resolutions)),
  };
}

/** Returns the capitalised names of a text in which half of them are different restaurants. */
function findProseNames(resolutions: Resolution[]): Mention[] {
  const names = resolutions.filter(
    ({ mention, isArea }) => mention.cues.includes('properName') && !isArea,
  );
  const matchedNames = names.filter(
    (name) =>
      hasSpecificMatch(name) && !isPartialWord(name) && !name.mention.cues.includes('sentenceCase'),
  );
  const otherNames = names.filter(
    ({ mention }) =>
      mention.boundaryScore === 0 &&
      !mention.cues.includes('sentenceCase') &&
      !mention.cues.includes('venueLead') &&
      !matchedNames.some((matched) => isOverlapping(matched.mention, mention)),
  );
  const matchCount = Math.min(countRecords(matchedNames), countSeparateNames(matchedNames));
  const isVenueList = matchCount >= 2 && matchCount >= countSeparateNames(otherNames);
  return isVenueList ? names.map(({ mention }) => mention) : [];
}

/** Returns the mentions with the rule's cue, or none if too few of them match. */
function findItems(
  resolutions: Resolution[],
  { cue, minMatchCount, minMatchShare }: ListRule,
): Mention[] {
  const items = resolutions.filter(
    ({ mention: { cues, boundaryScore }, isArea }) =>
      cues.includes(cue) && boundaryScore === 0 && !isArea,
  );
  const matchCount = countRecords(items.filter(hasSpecificMatch));
  const itemCount = new Set(items.map(({ mention }) => mention.start)).size;
  const isVenueList = matchCount >= minMatchCount && matchCount / itemCount >= minMatchShare;
  return isVenueList ? items.map(({ mention }) => mention) : [];
}

function countRecords(resolutions: Resolution[]): number {
  return new Set(resolutions.map(({ confidentMatch }) => confidentMatch?.place.id)).size;
}

/** Counts overlapping mentions, such as "Orzo" and "Orzo on the Quay", as one name. */
function countSeparateNames(resolutions: Resolution[]): number {
  return uniqWith(
    resolutions.map(({ mention }) => mention),
    isOverlapping,
  ).length;
}

function hasSpecificMatch({ confidentMatch: match }: Resolution): boolean {
  // A name with its own address is not evidence about the lines around it, which are often dishes.
  if (!match || match.addressAgreement === 'sameBuilding') return false;
  const specificity = match.specificity + SALIENCE_WEIGHTS.nameScore * match.nameScore;
  return specificity >= THRESHOLDS.listedSpecificity;
}
