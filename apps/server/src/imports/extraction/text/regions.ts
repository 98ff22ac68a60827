import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';

/** The reach of a metropolitan area. */
export const REGION_RADIUS_METERS = 35_000;

/** A metropolitan area, with the weight of the evidence that the text is about it. */
export interface Region extends Coordinates {
  weight: number;
}

/** Sums the `votes` that fall in one area. Returns the areas by descending weight. */
export function mergeRegions(votes: Region[]): Region[] {
  const regions: Region[] = [];
  for (const vote of votes.toSorted(compareWeights)) {
    const region = findRegion(regions, vote);
    if (region) region.weight += vote.weight;
    else regions.push({ lat: vote.lat, lng: vote.lng, weight: vote.weight });
  }
  return regions.sort(compareWeights);
}

export function findRegion(regions: Region[], position: Coordinates): Region | undefined {
  return regions.find((region) => getDistanceMeters(region, position) <= REGION_RADIUS_METERS);
}

function compareWeights(first: Region, second: Region): number {
  return second.weight - first.weight;
}
