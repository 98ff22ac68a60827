import { expect, test } from 'vitest';
import { buildPlace, buildPlaceDetails } from '../../../apps/server/test/builders';
import { applyPin, resolveCorrection } from './place-correction';

const place = buildPlaceDetails({ name: 'Trattoria Sole', lat: 41.9, lng: 12.49 });

test('a rename with a small move keeps the id, address and neighbourhood', () => {
  const pin = { name: 'Sole', lat: 41.9002, lng: 12.49 };

  expect(applyPin(place, pin, '')).toEqual({ ...place, ...pin });
});

test('a move across town drops the address and takes the new neighbourhood', () => {
  const pin = { name: place.name, lat: 41.93, lng: 12.46 };

  expect(applyPin(place, pin, 'Flaminio')).toMatchObject({
    address: '',
    neighbourhood: 'Flaminio',
  });
});

test('a correction merges into an earlier pin of the same restaurant', () => {
  const earlierPin = buildPlace({ ...place, providerPlaceId: 'pin:1', lat: 41.9001 });

  expect(resolveCorrection(place, [earlierPin]).providerPlaceId).toBe('pin:1');
});

test('a correction does not merge into a distant branch', () => {
  const branch = buildPlace({ ...place, providerPlaceId: 'p_branch', lat: 41.93 });

  expect(resolveCorrection(place, [branch])).toEqual(place);
});
