import { expect, test } from 'vitest';
import { classifyPlace } from './place-type';

test.each([
  ['italian', 'Italian', 'italian'],
  ['Coffee_Shop', 'Coffee', 'cafe'],
  ['asian;thai', 'Thai', 'other'],
  ['international;pizza;asian', 'Pizza', 'pizza'],
  ['Pub/bar/nightclub', 'Pub', 'bar'],
  ['Bakery Products/Desserts', 'Bakery', 'bakery'],
  ['Restaurant/Cafe/Canteen', 'Restaurant', 'other'],
  ['restaurant > italian_restaurant > pizza_restaurant', 'Pizza', 'pizza'],
  ['restaurant > chinese_restaurant > hunan_restaurant', 'Chinese', 'chinese'],
  ['bar > pub > irish_pub', 'Pub', 'bar'],
  ['飲食店営業（一般・ラーメン）', 'Ramen', 'japanese'],
  ['한식', 'Korean', 'other'],
  ['constructor', '', 'other'],
])('the source type %s is labelled %s with cuisine %s', (sourceType, type, cuisine) => {
  expect(classifyPlace(sourceType, 'Sole')).toEqual({ type, cuisine });
});

test.each([
  ['', "Joe's Pizza", 'pizza'],
  ['Restaurant', 'Hana Sushi Bar', 'japanese'],
  ['Takeaway/sandwich shop', 'Golden Fish Bar', 'seafood'],
  ['餐館業', '山海咖啡店', 'cafe'],
  ['', 'Barnaby', 'other'],
])('with the unspecific type "%s", the name %s gives cuisine %s', (sourceType, name, cuisine) => {
  expect(classifyPlace(sourceType, name).cuisine).toBe(cuisine);
});

test('a specific source type outranks the name', () => {
  expect(classifyPlace('pub', 'The French House').type).toBe('Pub');
});
