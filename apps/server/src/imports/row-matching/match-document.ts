import { setImmediate } from 'node:timers/promises';
import type { Candidate } from '@restaurant-list/core/candidate';
import type { Coordinates } from '@restaurant-list/core/geo';
import type { MapSource, SourceList } from '@restaurant-list/core/map-source';
import type { PlaceDetails } from '@restaurant-list/core/place';
import { loadGazetteer, type Gazetteer } from '../../catalog/gazetteer';
import type { Context } from '../../services';
import { ImportError } from '../import-error';
import {
  getDisplayName,
  ROW_BATCH_SIZE,
  type SourceDocument,
  type SourcePlace,
} from '../source-document';
import { NO_MATCH, type NameQuery, type RowMatch } from './name-matching';
import { matchAllByName } from './name-searches';
import { matchByPosition, type PositionedPlace } from './position-matching';
import { getSearchAreas } from './search-areas';

const MAX_LIST_COUNT = 1000;

export type MatchContext = Pick<Context, 'database' | 'placeSearch'>;

export interface MatchedDocument {
  /** One for each of the document's places, in the same order. */
  candidates: Candidate[];
  mapSource: MapSource;
}

export async function matchDocument(
  { database, placeSearch }: MatchContext,
  { places, ...mapSource }: SourceDocument,
  userLocation: Coordinates | undefined,
): Promise<MatchedDocument> {
  if (mapSource.lists.length > MAX_LIST_COUNT) {
    throw new ImportError('This file has more than 1,000 lists. Split it into smaller files.');
  }
  const gazetteer = await loadGazetteer();
  const unmatchedPlaces = places.filter(({ skipReason, exported }) => !skipReason && !exported);
  const positionedPlaces = unmatchedPlaces.filter(hasCoordinates);
  const queriesByPlace = await buildNameQueries(gazetteer, unmatchedPlaces, userLocation);
  const [positionMatches, nameMatches] = await Promise.all([
    matchByPosition(database, gazetteer, positionedPlaces),
    matchAllByName({ placeSearch, gazetteer }, [...queriesByPlace.values()]),
  ]);

  const matchesByPlace = new Map([
    ...pairWithMatches(positionedPlaces, positionMatches.map(toCertainMatch)),
    ...deselectSharedMatches(pairWithMatches([...queriesByPlace.keys()], nameMatches)),
  ]);
  const candidates = places.map((place): Candidate => {
    const { exported, skipReason, address, note, savedAt, lists } = place;
    return {
      rawName: getDisplayName(place),
      cityHint: place.city || null,
      excerpt: place.extraText,
      ...(exported ? toCertainMatch(exported.details) : (matchesByPlace.get(place) ?? NO_MATCH)),
      row: {
        skipReason,
        hasPosition: exported !== undefined || hasCoordinates(place),
        address,
        near: queriesByPlace.get(place)?.areas[0]?.center ?? null,
        note,
        savedAt: savedAt ?? null,
        listIndexes: lists.map((list) => mapSource.lists.indexOf(list)),
        history: exported?.history,
      },
    };
  });
  return { candidates, mapSource };
}

function hasCoordinates(place: SourcePlace): place is PositionedPlace {
  return place.coordinates !== undefined;
}

/** A row without hints is likelier near the previous row of its list than near the user. */
async function buildNameQueries(
  gazetteer: Gazetteer,
  places: SourcePlace[],
  userLocation: Coordinates | undefined,
): Promise<Map<SourcePlace, NameQuery>> {
  const queriesByPlace = new Map<SourcePlace, NameQuery>();
  const lastPositionsByList = new Map<SourceList | undefined, Coordinates | undefined>();
  for (const [index, place] of places.entries()) {
    if (index % ROW_BATCH_SIZE === 0) await setImmediate();
    const { name, address, coordinates, lists } = place;
    const near = lastPositionsByList.get(lists[0]) ?? userLocation;
    const areas = coordinates ? [] : getSearchAreas(gazetteer, place, near);
    if (name && !coordinates) queriesByPlace.set(place, { name, address, areas, near });
    lastPositionsByList.set(lists[0], coordinates ?? areas[0]?.center ?? near);
  }
  return queriesByPlace;
}

function toCertainMatch(match: PlaceDetails): RowMatch {
  return { ...NO_MATCH, match, selected: true };
}

function pairWithMatches(places: SourcePlace[], matches: RowMatch[]): [SourcePlace, RowMatch][] {
  return places.map((place, index) => [place, matches[index] ?? NO_MATCH]);
}

/** Two Google ids are two branches. When the dataset has only one, either row may be the other. */
function deselectSharedMatches(pairs: [SourcePlace, RowMatch][]): [SourcePlace, RowMatch][] {
  const cidsByMatchId = new Map<string | undefined, Set<bigint>>();
  for (const [{ cid }, { match, selected }] of pairs) {
    const cids = cidsByMatchId.get(match?.providerPlaceId) ?? new Set();
    if (cid && selected) cidsByMatchId.set(match?.providerPlaceId, cids.add(cid));
  }
  return pairs.map(([place, rowMatch]) => {
    const isShared = (cidsByMatchId.get(rowMatch.match?.providerPlaceId)?.size ?? 0) > 1;
    return [place, isShared ? { ...rowMatch, selected: false } : rowMatch];
  });
}
