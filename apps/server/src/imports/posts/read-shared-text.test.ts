import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMalformedText } from '../../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../../packages/core/test/run-parameters';
import { readFakeLink } from '../../../test/read-fake-link';
import { UnreadablePostError } from '../import-error';
import { readSharedText } from './read-shared-text';

const POST_URL = 'https://www.instagram.com/p/Code/';
const PAGES = {
  [`${POST_URL}embed/captioned/`]: '<div class="Caption">Lunch at Nonna</div>',
  'https://booking.com/': '<p>Book a table</p>',
};

test.each([
  `Look at this (${POST_URL}).`,
  `これ見て${POST_URL}`,
  `So good😍${POST_URL}`,
  `https://booking.com/ and ${POST_URL}`,
])('the post is found inside "%s"', async (input) => {
  expect((await readFakeLink(input, PAGES)).text).toMatch(/^Lunch at Nonna/);
});

test('the words around a link follow its caption', async () => {
  const post = await readFakeLink(`${POST_URL} and also Crumb`, PAGES);
  expect(post.text).toBe('Lunch at Nonna\n\nand also Crumb');
});

test.each([
  ['a bare domain', 'Lunch at Nonna, reserved on booking.com'],
  ['a long text and a link', `${'Lunch at Nonna. '.repeat(20)}https://booking.com/`],
])('a caption with %s is read as it is', async (_description, input) => {
  expect(await readFakeLink(input, PAGES)).toMatchObject({ text: input });
});

const pageText = createMalformedText([
  'https://',
  '<div class="Caption">',
  '<script type="application/ld+json">',
  '{"@type":"Restaurant","name":',
  '<meta property="og:description" content=\'',
  ': "\'>',
  '"shortDescription":"',
]);
const hostileText = fc.oneof({ arbitrary: pageText, weight: 4 }, fc.json());

const inputs = fc.oneof(
  hostileText,
  fc.constantFrom(
    POST_URL,
    'https://www.tiktok.com/@ada/video/1',
    'https://youtu.be/abcdefghijk',
    'https://x.com/ada/status/1',
    'https://bsky.app/profile/ada/post/1',
    'https://magazine.example/',
  ),
);

test('any input and any reply give text or an UnreadablePostError', async () => {
  const property = fc.asyncProperty(inputs, hostileText, async (input, body) => {
    const outboundFetch = async () =>
      new Response(body, { headers: { 'content-type': 'text/html' } });
    await readSharedText(outboundFetch, input).then(
      ({ source }) => expect(source.text).toBeTypeOf('string'),
      (error) => expect(error).toBeInstanceOf(UnreadablePostError),
    );
  });
  await fc.assert(property, getRunParameters(300));
});
