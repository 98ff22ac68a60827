import { expect, test } from 'vitest';
import { isSameRestaurant } from './same-restaurant';

function compareAtDistance(firstName: string, secondName: string, distanceMeters: number) {
  return isSameRestaurant(
    { name: firstName, lat: 41.9, lng: 12.5 },
    { name: secondName, lat: 41.9 + distanceMeters / 111_195, lng: 12.5 },
  );
}

test.each([
  ["Rosa's Café", 'ROSAS CAFE', 140],
  ['Salt & Straw', 'Salt and Straw', 15],
  ['Roma', 'Pizzeria Roma', 50],
  ['The Ivy Restaurant Ltd', 'Ivy', 15],
  ['🍕', '🍕', 0],
])('%s and %s, %i m apart, are one restaurant', (firstName, secondName, distanceMeters) => {
  expect(compareAtDistance(firstName, secondName, distanceMeters)).toBe(true);
});

test.each([
  ['Dishoom', 'Dishoom', 3000],
  ['Roma', 'Pizzeria Roma', 120],
  ['Café Roma', 'Pizzeria Roma', 10],
  ['Stall 1', 'Stall 10', 0],
  ['Eataly', 'Eataly Pizza', 0],
  ['🍕', '🍜', 0],
])('%s and %s, %i m apart, are two restaurants', (firstName, secondName, distanceMeters) => {
  expect(compareAtDistance(firstName, secondName, distanceMeters)).toBe(false);
});
