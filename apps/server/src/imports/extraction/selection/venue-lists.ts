import { isPartialWord, type Resolution } from '../matching/resolutions';
import type { Mention } from '../text/mentions';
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
  const names = findItems(resolutions, { cue: 'properName', minMatchCount: 2, minMatchShare: 0.5 });
  return {
    listItems: new Set([...headings, ...lines]),
    proseNames: new Set(hasMarkedVenue ? [] : names),
  };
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
  const matchedItems = items
    .filter(hasSpecificMatch)
    .filter((item) => cue !== 'properName' || !isPartialWord(item));
  const matchCount = new Set(matchedItems.map((item) => item.confidentMatch?.place.id)).size;
  const itemCount = new Set(items.map(({ mention }) => mention.start)).size;
  const isVenueList = matchCount >= minMatchCount && matchCount / itemCount >= minMatchShare;
  return isVenueList ? items.map(({ mention }) => mention) : [];
}

function hasSpecificMatch({ confidentMatch: match }: Resolution): boolean {
  // A name with its own address is not evidence about the lines around it, which are often dishes.
  if (!match || match.addressAgreement === 'sameBuilding') return false;
  const specificity = match.specificity + SALIENCE_WEIGHTS.nameScore * match.nameScore;
  return specificity >= THRESHOLDS.listedSpecificity;
}
