import { randomUUID } from 'node:crypto';
import type { Place, PlaceDetails } from '@restaurant-list/core/place';
import type { Visit } from '@restaurant-list/core/visit';

export function buildPlaceDetails(overrides: Partial<PlaceDetails> = {}): PlaceDetails {
  return {
    providerPlaceId: `p_${randomUUID()}`,
    name: 'Trattoria Sole',
    lat: 41.9,
    lng: 12.49,
    cuisine: 'italian',
    address: '12 Via Roma, Rome',
    type: 'Italian',
    neighbourhood: 'Monti',
    website: '',
    phone: '',
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...buildPlaceDetails(),
    note: '',
    conflictingNotes: [],
    tips: [],
    isClosed: false,
    source: 'manual',
    createdAt: '2025-01-15T12:00:00.000Z',
    ...overrides,
  };
}

export function buildVisit(providerPlaceId: string, overrides: Partial<Visit> = {}): Visit {
  return {
    id: randomUUID(),
    providerPlaceId,
    date: '2025-06-15',
    rating: 4,
    comment: '',
    ...overrides,
  };
}
