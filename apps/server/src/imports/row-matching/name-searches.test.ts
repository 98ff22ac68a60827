import type { PlaceSearch } from '@restaurant-list/core/place-search';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildPlaceDetails } from '../../../test/builders';
import { matchAllByName } from './name-searches';

const HANGING_NAME = 'Hanging';

const gazetteer = { findCities: () => [], findNearestCity: () => undefined };
const placeSearch: PlaceSearch = {
  async search(name) {
    if (name === HANGING_NAME) await new Promise(() => {});
    const results = [{ ...buildPlaceDetails({ name }), id: name }];
    return { results, attributions: [], isAreaCovered: true };
  },
};

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function matchNames(names: string[]) {
  const queries = names.map((name) => ({ name, address: '', areas: [], near: undefined }));
  return matchAllByName({ gazetteer, placeSearch }, queries);
}

test('a search that hangs costs only its own row', async () => {
  const otherNames = Array.from({ length: 39 }, (_, index) => `Stall ${index}`);
  const matchesPromise = matchNames([HANGING_NAME, ...otherNames]);
  await vi.advanceTimersByTimeAsync(8000);

  const [first, ...others] = await matchesPromise;
  expect(first).toMatchObject({ match: null, hasTimedOut: true });
  expect(others.map(({ match }) => match?.name)).toEqual(otherNames);
});

test('every row has a result after 30 seconds, even when all searches hang', async () => {
  const matchesPromise = matchNames(Array(100).fill(HANGING_NAME));
  await vi.advanceTimersByTimeAsync(30_000);
  expect((await matchesPromise).filter(({ hasTimedOut }) => hasTimedOut)).toHaveLength(100);
});
