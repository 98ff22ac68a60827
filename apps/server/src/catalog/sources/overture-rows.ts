import { z } from 'zod';
import { createInvalidRow, type InputRow } from '../loading/catalog-source';
import type { PlaceRecordInput } from '../loading/place-record';
import { createAreaRow, pointSchema } from './area-row';

const NEIGHBOURHOOD_SUBTYPES = ['macrohood', 'neighborhood', 'microhood'];

/** For releases before `taxonomy`, whose `categories` carry no hierarchy. */
const LEGACY_FOOD_CATEGORY_PATTERN =
  /(^|_)(restaurant|bar|pub|gastropub|cafe|cafeteria|bakery|bistro|diner|brewery|steakhouse|delicatessen|gelato|desserts|donuts|eat_and_drink|food_truck|tea_room|(coffee|bagel|sandwich|ice_cream|cupcake)_shop)$/;

const optionalTextSchema = z.string().nullish();
const optionalListSchema = z.array(optionalTextSchema).nullish();

/** The columns that decide whether a row is loaded. Most rows are not, so these are parsed first. */
const classificationSchema = z.object({
  subtype: optionalTextSchema,
  taxonomy: z.object({ hierarchy: optionalListSchema }).nullish(),
  categories: z.object({ primary: optionalTextSchema }).nullish(),
  basic_category: optionalTextSchema,
  operating_status: optionalTextSchema,
});

const divisionSchema = z.object({
  id: z.string(),
  names: z.object({
    primary: z.string(),
    common: z.record(z.string(), optionalTextSchema).catch({}),
  }),
  geometry: z.unknown(),
});

const placeSchema = divisionSchema.extend({
  geometry: pointSchema,
  addresses: z
    .array(
      z.object({
        freeform: optionalTextSchema,
        locality: optionalTextSchema,
        postcode: optionalTextSchema,
      }),
    )
    .nullish(),
  websites: optionalListSchema,
  phones: optionalListSchema,
  socials: optionalListSchema,
});

export const OVERTURE_COLUMNS = Object.keys({
  ...classificationSchema.shape,
  ...placeSchema.shape,
});

/** Converts a food place or a neighbourhood division, and returns no row for anything else. */
export function convertOvertureRow(input: unknown, label: string): InputRow[] {
  const { data: classification, error } = classificationSchema.safeParse(input);
  if (error) return [createInvalidRow(label, error)];

  if (NEIGHBOURHOOD_SUBTYPES.includes(classification.subtype ?? '')) {
    return [convertDivision(input, label)];
  }
  const foodCategory = getFoodCategory(classification);
  if (!foodCategory || classification.operating_status === 'permanently_closed') return [];
  return [convertPlace(input, foodCategory, label)];
}

function getFoodCategory(row: z.infer<typeof classificationSchema>): string | undefined {
  const hierarchy = row.taxonomy?.hierarchy ?? [];
  if (hierarchy.length > 0) {
    return hierarchy[0] === 'food_and_drink' ? hierarchy.join(' > ') : undefined;
  }

  const category = row.categories?.primary ?? row.basic_category ?? '';
  return LEGACY_FOOD_CATEGORY_PATTERN.test(category) ? category : undefined;
}

function convertDivision(input: unknown, label: string): InputRow {
  const { data: division, error } = divisionSchema.safeParse(input);
  if (error) return createInvalidRow(label, error);

  const { id, names, geometry } = division;
  return createAreaRow({ id: `overture:${id}`, name: names.primary, geometry }, label);
}

function convertPlace(input: unknown, foodCategory: string, label: string): InputRow {
  const { data: place, error } = placeSchema.safeParse(input);
  if (error) return createInvalidRow(label, error);

  const address = place.addresses?.[0];
  const [lng, lat] = place.geometry.coordinates;
  const record: PlaceRecordInput = {
    id: `overture:${place.id}`,
    name: place.names.primary,
    altNames: Object.values(place.names.common),
    address: [address?.freeform, address?.locality, address?.postcode].filter(Boolean).join(', '),
    lat,
    lng,
    type: foodCategory,
    city: address?.locality,
    website: place.websites?.[0],
    phone: place.phones?.[0],
    instagram: place.socials?.find((url) => url?.includes('instagram.com/')),
  };
  return { kind: 'place', label, record };
}
