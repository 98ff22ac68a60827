import type { Cuisine } from '@restaurant-list/core/cuisine';

const drawShape = (path: string) => `<path d="${path}" fill="white"/>`;
const drawLine = (path: string, width = 1.6) =>
  `<path d="${path}" stroke="white" stroke-width="${width}"/>`;
const cutLine = (path: string, width = 1.2) =>
  `<path d="${path}" stroke="currentColor" stroke-width="${width}"/>`;

/** SVG elements on a 24 × 24 grid. `currentColor` is the colour of the disc behind them. */
export const CUISINE_GLYPHS: Record<Cuisine, string[]> = {
  // Farfalle
  italian: [
    drawShape(
      'M3 5l-1.5 2.3L3 9.7 1.5 12 3 14.3l-1.5 2.4L3 19q4-.5 7.5-4.5h3Q17 18.5 21 19l1.5-2.3-1.5-2.4 1.5-2.3L21 9.7l1.5-2.4L21 5q-4 .5-7.5 4.5h-3Q7 5.5 3 5z',
    ),
    cutLine('M9.5 11L6 9.5M9.5 13L6 14.5M14.5 11L18 9.5M14.5 13l3.5 1.5', 1),
  ],
  // Nigiri
  japanese: [
    drawShape(
      'M1.5 13Q2 6 12 6t10.5 7Q12 9.5 1.5 13zM3.5 13.8q8.5-2.4 17 0V16q0 2.5-2.5 2.5H6q-2.5 0-2.5-2.5z',
    ),
    cutLine('M12 5v14', 6),
    drawShape('M10 5.5h4V19h-4z'),
  ],
  // Taco
  mexican: [
    drawLine('M3 13h0M4.8 9.3h0M8 7h0M12 6.2h0M16 7h0M19.2 9.3h0M21 13h0', 4.2),
    cutLine('M2.5 18a9.5 9.5 0 0 1 19 0', 2.4),
    drawShape('M2.5 18a9.5 9.5 0 0 1 19 0z'),
    cutLine('M9 15h0M12 12.5h0M15 15h0', 1.4),
  ],
  // Handi pot
  indian: [
    drawShape('M6.5 12h11q3.5 2.5 2.5 5.5-1 4-8 4t-8-4Q3 14.5 6.5 12z'),
    drawLine('M4.5 10h15', 2),
    drawLine('M8 7q-1.3-1.2 0-2.3T8 2.5M12 7q-1.3-1.2 0-2.3t0-2.2M16 7q-1.3-1.2 0-2.3t0-2.2', 1.3),
  ],
  // Bowl and chopsticks
  chinese: [
    drawShape('M2.5 12h19q-.3 5.5-5.5 7.8V21H8v-1.2Q2.8 17.5 2.5 12z'),
    drawLine('M4 4.5l17.5-2M4 7h17.5M7 3v7.5M10 2.7v7.8M13 2.4v8.1', 1.2),
  ],
  // Cup
  cafe: [
    drawShape('M4 5.5h13.5V12a5 5 0 0 1-5 5H9a5 5 0 0 1-5-5z'),
    drawLine('M17 7h1.5a2.8 2.8 0 0 1 0 5.6H17M3.5 19.5h15', 1.8),
  ],
  // Loaf
  bakery: [
    drawShape('M2 14.5Q2 6 12 6t10 8.5q0 3-3 3H5q-3 0-3-3z'),
    cutLine('M6.5 7l1.5 5M11.2 5.5l1.3 6M16 6.5l1 5.5', 1.5),
  ],
  // Cocktail glass
  bar: [
    drawShape('M3 4.5h18L12 14z'),
    drawLine('M12 13v7.5M7.5 20.5h9', 1.8),
    cutLine('M8.5 7.2h7'),
  ],
  // Slice
  pizza: [
    drawShape('M4.7 8.2q7.3-3.4 14.6 0L12 22.5z'),
    drawLine('M4.3 5.5q7.7-3.8 15.4 0', 2.4),
    cutLine('M9.7 10h0M14.3 11h0M11.7 15.3h0', 2.6),
  ],
  burger: [
    drawShape('M3 10q.5-6.5 9-6.5t9 6.5zM3 17h18q0 3.5-3.5 3.5h-11Q3 20.5 3 17z'),
    drawLine('M3.5 13.5h17', 3.4),
    cutLine('M8.5 7.3h0M12 6.2h0M15.5 7.3h0'),
  ],
  // Fish
  seafood: [
    drawShape('M1.5 12Q5 6 10.5 6q4.5 0 7.3 4.3L22 7v10l-4.2-3.3Q15 18 10.5 18 5 18 1.5 12z'),
    cutLine('M6.3 11h0', 1.9),
    cutLine('M9.5 8.5q2 3.5 0 7'),
  ],
  // Leaf
  vegetarian: [
    drawShape('M20.5 3.5Q21 19 10.5 19 5 19 5 13.5 5 4.5 20.5 3.5z'),
    cutLine('M7 17l8-8', 1.4),
    drawLine('M3.5 20.5l3-3', 1.8),
  ],
  // Fork and knife
  other: [
    drawLine('M5 3.5V8a3 3 0 0 0 6 0V3.5M8 3.5v17M17.6 13v7.5', 1.8),
    drawShape('M18.5 2.5V14H14q-.5-9.5 4.5-11.5z'),
  ],
};
