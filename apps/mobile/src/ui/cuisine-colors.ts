import type { Cuisine } from '@restaurant-list/core/cuisine';

/** The disc colour of each cuisine's badge. White keeps a contrast of 3 on all of them. */
export const CUISINE_COLORS: Record<Cuisine, string> = {
  italian: '#12806E',
  japanese: '#D6336C',
  mexican: '#B8860B',
  indian: '#9C36B5',
  chinese: '#C92A2A',
  cafe: '#7A4E2D',
  bakery: '#C07A45',
  bar: '#5F4BD1',
  pizza: '#E8590C',
  burger: '#8F2744',
  seafood: '#1878C2',
  vegetarian: '#4C9A1E',
  other: '#5B6675',
};
