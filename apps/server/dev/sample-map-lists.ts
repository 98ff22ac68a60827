import type { SampleSite } from './sample-site';
import { createFakeGoogleMaps, getShortLink, type FakeListEntry } from './fake-google-maps';

const FIRST_NAMES = ['Amber', 'Birch', 'Copper', 'Dune', 'Ember', 'Fern', 'Garnet', 'Harbor'];
const VENUE_KINDS = [
  'Pizza',
  'Sushi',
  'Taqueria',
  'Bakery',
  'Coffee',
  'Wine Bar',
  'Burgers',
  'Oyster House',
  'Trattoria',
  'Dim Sum',
  'Tandoor',
];
const GOLDEN_ANGLE_RADIANS = 2.399963;
const SPACING_DEGREES = 0.002;

/** Returns made-up places on a spiral around Bushwick, each about 200 m from its neighbours. */
export function generateListEntries(entryCount: number): FakeListEntry[] {
  const combinationCount = FIRST_NAMES.length * VENUE_KINDS.length;
  return Array.from({ length: entryCount }, (_, index) => {
    const radiusDegrees = SPACING_DEGREES * Math.sqrt(index);
    const suffix = index < combinationCount ? '' : ` No. ${Math.ceil(index / combinationCount)}`;
    return {
      name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${VENUE_KINDS[index % VENUE_KINDS.length]}${suffix}`,
      lat: 40.69 + radiusDegrees * Math.sin(index * GOLDEN_ANGLE_RADIANS),
      lng: -73.92 + radiusDegrees * Math.cos(index * GOLDEN_ANGLE_RADIANS),
      cid: BigInt(index + 1),
      note: index % 4 === 0 ? 'Go early, it fills up' : '',
      savedAt: new Date(Date.UTC(2025, 0, 1 + (index % 365))),
    };
  });
}

export const SAMPLE_LIST_LINKS = {
  small: getShortLink('SampleList40'),
  large: getShortLink('SampleList2500'),
  private: getShortLink('SamplePrivateList'),
};

const googleMaps = createFakeGoogleMaps({
  SampleList40: { name: 'Brooklyn to try', emoji: '🌉', entries: generateListEntries(40) },
  SampleList2500: { name: 'Every tip since college', entries: generateListEntries(2500) },
  SamplePrivateList: null,
});

export const sampleMapLists: SampleSite = {
  samples: [
    { description: 'A Google Maps list of 40 places', input: SAMPLE_LIST_LINKS.small },
    { description: 'A Google Maps list of 2,500 places', input: SAMPLE_LIST_LINKS.large },
    { description: 'A private Google Maps list', input: SAMPLE_LIST_LINKS.private },
  ],
  handleRequest: googleMaps.handleRequest,
};
