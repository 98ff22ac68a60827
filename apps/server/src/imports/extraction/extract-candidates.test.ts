import type { Coordinates } from '@restaurant-list/core/geo';
import { SEARCH_TIMEOUT_MS } from '@restaurant-list/core/place-search';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMalformedText } from '../../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../../packages/core/test/run-parameters';
import { seedCatalog } from '../../../test/seed-catalog';
import { openTestDatabase } from '../../../test/test-database';
import { createPlaceSearch } from '../../catalog/place-search';
import type { SourceText } from '../source-text';
import { extractCandidates } from './extract-candidates';

const LONDON = { lat: 51.51, lng: -0.12 };
const PARIS = { lat: 48.86, lng: 2.35 };
const CHAIN_STREETS = ['Alder', 'Birch', 'Cedar', 'Hazel', 'Larch', 'Maple', 'Rowan', 'Willow'];

const { connection, close } = await openTestDatabase();
const context = { database: connection.database, placeSearch: createPlaceSearch(connection) };
afterAll(close);

beforeAll(async () => {
  const london = { ...LONDON, city: 'London' };
  await seedCatalog(connection, [
    { id: 'zaffiro', name: 'Trattoria Zaffiro', address: '12 Mill Lane', ...london },
    {
      id: 'kumoya',
      name: 'Kumoya Ramen',
      address: '3 Dock Road',
      neighbourhood: 'Saltmarsh',
      ...london,
    },
    { id: 'pellam', name: 'Pellam & Daughters', address: '80 Canal Street', ...london },
    { id: 'spot', name: 'Spot', address: '5 Well Street', ...london },
    { id: 'lobster-roll', name: 'Lobster Roll', address: '6 Well Street', ...london },
    { id: 'tornado', name: 'Tornado Omelette', address: '8 Well Street', ...london },
    { id: 'saltmarsh', name: 'Saltmarsh Cafe', address: '9 Dock Road', ...london },
    { id: 'velouria-london', name: 'Velouria', address: '7 Well Street', ...london },
    { id: 'velouria-paris', name: 'Vélouria', address: '4 Rue Verte', city: 'Paris', ...PARIS },
    { id: 'tsukikage', name: '月影食堂', address: '', city: 'Tokyo', lat: 35.68, lng: 139.7 },
    { id: 'hoshizora', name: '星空亭　渋谷店', address: '', city: 'Tokyo', lat: 35.66, lng: 139.7 },
    { id: 'quince', name: 'Quincewood', address: 'Unit 4, 271, Foundry Road, London', ...london },
    { id: 'sonne', name: 'Sonne', address: '2 Mill Lane', ...london },
    { id: 'handmade', name: 'Handmade Dumpling', address: '31 Dock Road', ...london },
    { id: 'santa-brisa', name: 'Santa Brisa', address: '40 Dock Road', ...london },
    { id: 'copper-heron', name: 'Copper Heron Brewers', address: '50 Dock Road', ...london },
    ...['Tansy Quay Grind', 'Tansy Quay Oysters', 'Orzo Tansy Quay'].map((name) => ({
      ...london,
      id: name,
      name,
      address: '',
      lat: LONDON.lat + CHAIN_STREETS.indexOf('Maple') / 100,
    })),
    ...CHAIN_STREETS.map((street, index) => ({
      ...london,
      id: `brindlewick-${street}`,
      name: 'Brindlewick Bakery',
      address: `20 ${street} Street`,
      lat: LONDON.lat + index / 100,
    })),
  ]);
});

function extractFromText(text: string, near?: Coordinates, fields?: Partial<SourceText>) {
  return extractCandidates(context, { text, taggedPlaces: [], ...fields }, near);
}

async function getSelectedIds(...args: Parameters<typeof extractFromText>) {
  const candidates = await extractFromText(...args);
  return candidates.filter(({ selected }) => selected).map(({ match }) => match?.providerPlaceId);
}

describe('ways to name a restaurant', () => {
  test.each([
    ['a pin', '📍 Trattoria Zaffiro', ['zaffiro']],
    ['a handle', 'so good @pellamanddaughters', ['pellam']],
    ['a handle with a city suffix', 'so good @kumoya_ldn', ['kumoya']],
    ['a handle with spaces', 'come with me to @Kumoya Ramen it was great', ['kumoya']],
    ['a hashtag', 'What a night #trattoriazaffiro #londonfood', ['zaffiro']],
    ['a numbered list', '1. Velouria\n2. Kumoya Ramen', ['velouria-london', 'kumoya']],
    ['a list on one line', 'top two 1. velouria 2. kumoya ramen', ['velouria-london', 'kumoya']],
    ['prose', 'We ate at Kumoya and then tried Pellam & Daughters.', ['kumoya', 'pellam']],
    ['lower case', 'you have to go to trattoria zaffiro its so good', ['zaffiro']],
    ['lower case after a rare verb', 'finally booked trattoria zaffiro for tonight', ['zaffiro']],
    ['styled letters', '📍 𝐊𝐮𝐦𝐨𝐲𝐚 𝐑𝐚𝐦𝐞𝐧', ['kumoya']],
    [
      'headings',
      '# 1. Velouria\nA small room.\n# 2. Kumoya\nGo early.',
      ['velouria-london', 'kumoya'],
    ],
    ['a misspelling above the right address', 'Kumoja Ramen\n📍 3 Dock Rd', ['kumoya']],
    ['a record whose address starts with a unit', '📍 Quincewood, 271 Foundry Rd', ['quince']],
    ['French', 'On a dîné chez Velouria à Paris hier soir', ['velouria-paris']],
    ['Japanese', '東京の「月影食堂」に行きました', ['tsukikage']],
    ['Japanese prose', '東京の星空亭でラーメンを食べました', ['hoshizora']],
    ['the first words of a longer name', 'Coffee at Copper Heron today', ['copper-heron']],
  ])('selects %s', async (_description, text, expectedIds) => {
    expect(await getSelectedIds(text, LONDON)).toEqual(expectedIds);
  });

  test('selects a tagged place at its own position', async () => {
    const taggedPlaces = [{ name: 'Velouria', coordinates: PARIS }];
    expect(await getSelectedIds('so good', LONDON, { taggedPlaces })).toEqual(['velouria-paris']);
  });

  test('selects the restaurant that wrote the post', async () => {
    const fields = { authorHandle: 'trattoriazaffiro' };
    expect(await getSelectedIds('New menu from Friday', LONDON, fields)).toEqual(['zaffiro']);
  });

  test('a name, its handle and its hashtag are one candidate', async () => {
    const text = 'Lunch at Kumoya Ramen (@kumoya.ldn)\n#kumoyaramen';
    expect(await extractFromText(text, LONDON)).toHaveLength(1);
  });
});

describe('text that only looks like a restaurant', () => {
  test.each([
    ['an everyday word', 'Spot on, what a lovely spot. 📍 Kumoya Ramen'],
    ['a dish', 'We ordered:\n- Lobster Roll\n- Miso Soup\n📍 Kumoya Ramen'],
    ['a praised dish', 'best tornado omelette in london?? 🍳 kumoya ramen never misses'],
    ['a neighbourhood', '@kumoyaramen\n📍 Saltmarsh'],
    ['a sister restaurant', '@kumoyaramen is from the team behind @velouria'],
    ['the first word of a name', 'Lunch at Kumoya Ramen\nHandmade 🍜 noodles'],
    ['an event', 'Lunch at @kumoyaramen before we went to the @santabrisa festival'],
    ['a German noun', 'Wir waren im Kumoya. Die Sonne war warm.'],
  ])('does not select %s', async (_description, text) => {
    expect(await getSelectedIds(text, LONDON)).toEqual(['kumoya']);
  });

  test.each([
    ['a title', 'Weekend in London: pizza, pasta and wine'],
    [
      'a handle in a post that is not about food',
      'Launch day with @orbitalworks and @quillfeather',
    ],
    [
      'a pin in a post that is not about food',
      '📍 Fernhollow Lido\nOur first swim of the year was so cold that we ran straight back to the car',
    ],
    [
      'a namesake in a post that is not about food',
      'Velouria is a comet that we photographed from the roof last night, with a borrowed telescope and a tripod',
    ],
    ['a headline', 'Have You Been to Any of These PLACES? #food'],
    ['the people in a post about food', 'Homemade pizza tonight\n@quillfeather\n@orla.venn'],
  ])('does not offer %s', async (_description, text) => {
    expect(await extractFromText(text, LONDON)).toEqual([]);
  });

  test('offers neither the author nor a photographer', async () => {
    const text = 'More pizza from @maple.eats soon\n📸: @quillfeather';
    expect(await extractFromText(text, LONDON, { authorHandle: 'maple.eats' })).toEqual([]);
  });
});

describe('choosing the record', () => {
  test('a city in the text outranks the location of the user', async () => {
    const [candidate] = await extractFromText('📍 Velouria #parisfood #paris', LONDON);
    expect(candidate).toMatchObject({
      cityHint: 'Paris',
      match: { providerPlaceId: 'velouria-paris' },
    });
  });

  test('a unique name is selected without any location', async () => {
    expect(await getSelectedIds('📍 Trattoria Zaffiro')).toEqual(['zaffiro']);
  });

  test('the other restaurants of a list decide its city', async () => {
    const text = '1. Velouria\n2. Kumoya Ramen\n3. Trattoria Zaffiro';
    expect(await getSelectedIds(text, PARIS)).toEqual(['velouria-london', 'kumoya', 'zaffiro']);
  });

  test('a namesake outside the stated city is only an alternative', async () => {
    expect(await extractFromText('📍 Kumoya Ramen in Chicago', LONDON)).toMatchObject([
      { match: null, selected: false, alternatives: [{ providerPlaceId: 'kumoya' }] },
    ]);
  });

  test('a chain with no hint shows the nearest branch, and the others as alternatives', async () => {
    const [candidate] = await extractFromText('📍 Brindlewick Bakery', LONDON);
    expect(candidate?.match?.providerPlaceId).toBe('brindlewick-Alder');
    expect(candidate?.alternatives).toHaveLength(7);
  });

  test('an address chooses the branch', async () => {
    const text = '@brindlewickbakery\n📍 20 Rowan St';
    expect(await getSelectedIds(text, LONDON)).toEqual(['brindlewick-Rowan']);
  });

  test('a landmark that other records are named after chooses the branch', async () => {
    const text = 'Buns from @brindlewickbakery in Tansy Quay';
    expect(await getSelectedIds(text, LONDON)).toEqual(['brindlewick-Maple']);
  });

  test('a record far from the stated landmark is not selected', async () => {
    expect(await getSelectedIds('@velouria just opened in Tansy Quay', LONDON)).toEqual([]);
  });

  test('a branch that the catalog lacks is not selected', async () => {
    expect(await getSelectedIds('@brindlewickbakery\n📍 450 Station Road', LONDON)).toEqual([]);
  });

  test('a near miss is shown but not selected', async () => {
    expect(await extractFromText('📍 Kumoda Ramen', LONDON)).toMatchObject([
      { match: { providerPlaceId: 'kumoya' }, selected: false },
    ]);
  });
});

describe('candidates', () => {
  test('a strongly cued name that the catalog lacks is offered as not found', async () => {
    expect(await extractFromText('📍 Oxbow Larder\n41 Quarry Road', LONDON)).toMatchObject([
      { rawName: 'Oxbow Larder', match: null, selected: false, hasTimedOut: false },
    ]);
  });

  test('a numbered list offers the items that the catalog lacks', async () => {
    const candidates = await extractFromText(
      'Top 3\n1. Oxbow Larder\n2. Fennimore\n3. Kumoya Ramen',
      LONDON,
    );
    expect(candidates.map(({ rawName }) => rawName)).toEqual([
      'Oxbow Larder',
      'Fennimore',
      'Kumoya Ramen',
    ]);
  });

  test('the excerpt is the sentence that says most about the restaurant', async () => {
    const text =
      'Rainy day. The broth at @kumoyaramen is worth the queue! Go early.\n📍 Kumoya Ramen';
    const [candidate] = await extractFromText(text, LONDON);
    expect(candidate?.excerpt).toBe('The broth at @kumoyaramen is worth the queue!');
  });

  test('the excerpt of a heading is the first sentence under it', async () => {
    const text =
      '# Velouria\n\nAsk for the corner table. Go early.\n\n# Kumoya\n\nThe broth takes two days.';
    expect((await extractFromText(text, LONDON)).map(({ excerpt }) => excerpt)).toEqual([
      'Ask for the corner table.',
      'The broth takes two days.',
    ]);
  });

  test('the excerpt of the only pin is the first sentence of the post', async () => {
    const [candidate] = await extractFromText(
      'The broth takes two days.\n\n📍 Kumoya Ramen',
      LONDON,
    );
    expect(candidate?.excerpt).toBe('The broth takes two days.');
  });

  test('an excerpt is not taken from the lines about the next restaurant', async () => {
    const text = '📍 Velouria\n📍 Kumoya Ramen\nThe broth takes two days.';
    const [candidate] = await extractFromText(text, LONDON);
    expect(candidate?.excerpt).toBe('📍 Velouria');
  });

  test.each([
    ['Kumoya Ramen', ' the broth here is so rich and'],
    ['Oxbow Larder', ' the broth here is so rich and'],
  ])('%s stays a short name in a 2,200-character line after a pin', async (name, filler) => {
    const candidates = await extractFromText(`📍 ${name}`.padEnd(2200, filler), LONDON);
    expect(candidates.map(({ rawName }) => rawName)).toEqual([name]);
  });

  test('a search past the timeout marks its candidate', async () => {
    onTestFinished(() => void vi.useRealTimers());
    const placeSearch = {
      search() {
        vi.useFakeTimers({ toFake: ['setTimeout'] });
        setImmediate(() => vi.advanceTimersByTime(SEARCH_TIMEOUT_MS));
        return new Promise<never>(() => {});
      },
    };
    const source: SourceText = { text: '📍 Oxbow Larder', taggedPlaces: [] };
    expect(await extractCandidates({ ...context, placeSearch }, source, LONDON)).toMatchObject([
      { rawName: 'Oxbow Larder', match: null, hasTimedOut: true },
    ]);
  });
});

describe('malformed text', () => {
  test('any text gives candidates with short names', async () => {
    const captions = createMalformedText([
      '📍',
      '@',
      '#',
      '\n',
      ' ',
      'Kumoya',
      ' at ',
      '12 Mill Lane',
      '月影',
    ]);
    await fc.assert(
      fc.asyncProperty(captions, async (caption) => {
        const candidates = await extractFromText(caption, LONDON);
        expect(candidates.filter(({ rawName }) => rawName.length > 60)).toEqual([]);
      }),
      getRunParameters(60),
    );
  });

  test.each(['a', '1 ', '📍', ' ', '@a', 'A-', '\n', '月', 'in Paris '])(
    'a restaurant is found after 20,000 characters of %j',
    async (unit) => {
      const text = `${''.padEnd(20_000, unit)}\n📍 Trattoria Zaffiro, 12 Mill Lane`;
      expect(await getSelectedIds(text, LONDON)).toEqual(['zaffiro']);
    },
  );
});
