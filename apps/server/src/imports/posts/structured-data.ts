import { toCoordinates } from '@restaurant-list/core/coordinate-text';
import { MAX_PLACE_NAME_LENGTH } from '@restaurant-list/core/place';
import type { AnyNode } from 'domhandler';
import { textContent } from 'domutils';
import { z } from 'zod';
import { findElements, parseHtml } from '../html';
import type { TaggedPlace } from '../source-text';
import { parseJson } from './post-reader';

const MAX_NESTING_DEPTH = 12;
const MAX_PLACE_COUNT = 200;
const MAX_FIELD_LENGTH = 500;

/** schema.org's FoodEstablishment and its subtypes. */
const RESTAURANT_TYPES = new Set<unknown>([
  'FoodEstablishment',
  'Bakery',
  'BarOrPub',
  'Brewery',
  'CafeOrCoffeeShop',
  'Distillery',
  'FastFoodRestaurant',
  'IceCreamShop',
  'Restaurant',
  'Winery',
]);

// Publishers leave markup and entities in JSON-LD strings.
const fieldSchema = z
  .string()
  .overwrite((html) => textContent(parseHtml(html.slice(0, MAX_FIELD_LENGTH))).trim());

const postalAddressSchema = z
  .object({ streetAddress: fieldSchema.catch(''), addressLocality: fieldSchema.catch('') })
  .transform(({ streetAddress, addressLocality }) =>
    [streetAddress, addressLocality].filter(Boolean).join(', '),
  );

// A null or empty coordinate coerces to 0, and `toCoordinates` rejects 0,0.
const geoSchema = z
  .object({ latitude: z.coerce.number(), longitude: z.coerce.number() })
  .transform(({ latitude, longitude }) => toCoordinates(latitude, longitude));

const restaurantSchema = z
  .object({
    name: fieldSchema.min(1).max(MAX_PLACE_NAME_LENGTH),
    address: z.union([fieldSchema, postalAddressSchema]).optional().catch(undefined),
    geo: geoSchema.optional().catch(undefined),
    description: fieldSchema.optional().catch(undefined),
  })
  .transform(({ geo, description, ...place }) => ({
    ...place,
    coordinates: geo,
    excerpt: description,
  }));

/** Returns the restaurants in a page's JSON-LD, whether in an ItemList, a @graph or a Review. */
export function findStructuredPlaces(document: AnyNode): TaggedPlace[] {
  return findElements(document, 'script[type="application/ld+json"]')
    .flatMap((script) => findRestaurantNodes(parseJson(z.unknown(), textContent(script)), 0))
    .slice(0, MAX_PLACE_COUNT)
    .flatMap((node) => restaurantSchema.safeParse(node).data ?? []);
}

function findRestaurantNodes(node: unknown, depth: number): object[] {
  if (typeof node !== 'object' || node === null || depth > MAX_NESTING_DEPTH) return [];
  const types = '@type' in node ? [node['@type']].flat() : [];
  if (types.some((type) => RESTAURANT_TYPES.has(type))) return [node];
  return Object.values(node).flatMap((child) => findRestaurantNodes(child, depth + 1));
}
