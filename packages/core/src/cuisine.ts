import { z } from 'zod';

export const CUISINES = [
  'italian',
  'japanese',
  'mexican',
  'indian',
  'chinese',
  'cafe',
  'bakery',
  'bar',
  'pizza',
  'burger',
  'seafood',
  'vegetarian',
  'other',
] as const;
export type Cuisine = (typeof CUISINES)[number];

/** An unknown value reads as `other`, so an installed app survives a cuisine added later. */
export const cuisineSchema = z.enum(CUISINES).catch('other');

export const CUISINE_LABELS: Record<Cuisine, string> = {
  italian: 'Italian',
  japanese: 'Japanese',
  mexican: 'Mexican',
  indian: 'Indian',
  chinese: 'Chinese',
  cafe: 'Café',
  bakery: 'Bakery',
  bar: 'Bar',
  pizza: 'Pizza',
  burger: 'Burger',
  seafood: 'Seafood',
  vegetarian: 'Vegetarian',
  other: 'Other',
};
