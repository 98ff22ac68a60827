import { expect, test } from 'vitest';
import { redirectTo } from '../../../test/fake-sites';
import { readFakeLink } from '../../../test/read-fake-link';
import { UnreadablePostError } from '../import-error';

const ARTICLE_URL = 'https://magazine.example/tacos';
const LONG_PARAGRAPH = `<p>${'The tortillas are pressed to order. '.repeat(20)}</p>`;

const readHtml = (html: string) => readFakeLink(ARTICLE_URL, { [ARTICLE_URL]: html });

const buildJsonLd = (data: unknown) =>
  `<script type="application/ld+json">${JSON.stringify(data)}</script>`;

test('an ItemList in a @graph gives restaurants with address and position', async () => {
  const item = {
    '@type': ['LocalBusiness', 'Restaurant'],
    name: 'Salt &amp; Fig',
    address: { streetAddress: '1 Mill Lane', addressLocality: 'Leeds' },
    geo: { latitude: '53.8', longitude: -1.5 },
  };
  const itemList = { '@type': 'ItemList', itemListElement: [{ '@type': 'ListItem', item }] };

  const article = await readHtml(
    buildJsonLd({ '@graph': [{ '@type': 'Organization', name: 'Magazine' }, itemList] }),
  );

  expect(article.taggedPlaces).toEqual([
    { name: 'Salt & Fig', address: '1 Mill Lane, Leeds', coordinates: { lat: 53.8, lng: -1.5 } },
  ]);
});

test('empty coordinates are not the position 0,0', async () => {
  const geo = { latitude: '', longitude: null };
  const article = await readHtml(buildJsonLd({ '@type': 'Bakery', name: 'Crumb', geo }));
  expect(article.taggedPlaces).toEqual([{ name: 'Crumb' }]);
});

test('broken JSON-LD leaves the headings and prose', async () => {
  const article = await readHtml(`
    <script type="application/ld+json">{"name":</script>
    <h3><span>1.</span>
      <a href="/nonna">Nonna</a></h3><p>Order the <b>gnocchi</b>.</p>`);
  expect(article.text).toBe('# 1. Nonna\n\nOrder the gnocchi.');
});

test('menus, teasers and footers are left out', async () => {
  const article = await readHtml(`
    <div>Subscribe</div>
    <main><nav>Cities</nav>${LONG_PARAGRAPH}<aside>Related</aside><footer>Contact</footer></main>`);
  expect(article.text).toMatch(/^(The tortillas are pressed to order\. ?)+$/);
});

test("the tip's link has no tracking parameters", async () => {
  const article = await readFakeLink(`${ARTICLE_URL}?page=2&utm_source=share`, {
    [ARTICLE_URL]: LONG_PARAGRAPH,
  });
  expect(article.sourceUrl).toBe(`${ARTICLE_URL}?page=2`);
});

test.each([
  ['a login form with status 200', '<h1>Welcome Back</h1><input type="password">'],
  ['a redirect to a login page', redirectTo('/login/?next=tacos')],
  ['an empty script shell', '<title>Magazine</title><div id="root"></div><script>start()</script>'],
  ['a file that is not HTML', { name: 'Nonna' }],
  ['nesting past the limit', `${'<div>'.repeat(200_000)}Nonna`],
  ['more elements than the limit', '<p>Nonna</p>'.repeat(200_000)],
])('%s is unreadable', async (_description, page) => {
  const article = readFakeLink(ARTICLE_URL, {
    [ARTICLE_URL]: page,
    'https://magazine.example/login/': LONG_PARAGRAPH,
  });
  await expect(article).rejects.toThrow(UnreadablePostError);
});
