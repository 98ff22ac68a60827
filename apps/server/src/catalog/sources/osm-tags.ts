import type { PlaceRecordInput } from '../loading/place-record';

export type OsmTags = Partial<Record<string, string>>;

export const FOOD_AMENITIES = [
  'restaurant',
  'fast_food',
  'cafe',
  'bar',
  'pub',
  'biergarten',
  'ice_cream',
  'food_court',
];
export const FOOD_SHOPS = ['bakery', 'pastry', 'deli', 'confectionery'];
export const NEIGHBOURHOOD_PLACES = ['suburb', 'quarter', 'neighbourhood'];

const ALT_NAME_TAG_PATTERN = /^((alt|int|official|short)_name|name:[a-z]{2,3}([-_]\w+)?)$/;

export function isFoodPlace({ amenity = '', shop = '' }: OsmTags): boolean {
  return FOOD_AMENITIES.includes(amenity) || FOOD_SHOPS.includes(shop);
}

export function isNeighbourhood({ place = '' }: OsmTags): boolean {
  return NEIGHBOURHOOD_PLACES.includes(place);
}

export function convertOsmTags(tags: OsmTags): Omit<PlaceRecordInput, 'id' | 'lat' | 'lng'> {
  const street = [tags['addr:housenumber'], tags['addr:street']].filter(Boolean).join(' ');
  // "yes" means only that the menu has such dishes.
  const diet = ['vegan', 'vegetarian'].find((name) => tags[`diet:${name}`] === 'only');
  return {
    name: tags.name,
    altNames: Object.keys(tags)
      .filter((tag) => ALT_NAME_TAG_PATTERN.test(tag))
      .flatMap((tag) => tags[tag]?.split(';')),
    address: [street, tags['addr:city'], tags['addr:postcode']].filter(Boolean).join(', '),
    type: [diet, tags.cuisine, tags.amenity, tags.shop].filter(Boolean).join(';'),
    city: tags['addr:city'],
    neighbourhood: tags['addr:neighbourhood'] ?? tags['addr:suburb'],
    website: tags.website ?? tags['contact:website'],
    phone: tags.phone ?? tags['contact:phone'],
    instagram: tags['contact:instagram'] ?? tags.instagram,
  };
}
