import { expect, test } from 'vitest';
import { redirectTo } from '../../../test/fake-sites';
import { readFakeLink } from '../../../test/read-fake-link';
import { UnreadablePostError } from '../import-error';

const POST_URL = 'https://www.instagram.com/p/Code_1-a/';
const EMBED_URL = `${POST_URL}embed/captioned/`;

const EMBED_PAGE = `<div class="Caption"><a class="CaptionUsername">ada.eats</a><br /><br />Salt &amp; Fig<br />📍 <a href="/saltandfig/">@saltandfig</a><div class="CaptionComments">View all 9 comments</div></div>`;
const POST_PAGE = `<meta property="og:description" content="1K likes, 9 comments - ada.eats on May 1, 2026: &quot;\u200eThey said: &quot;go&quot;\nSo we went&quot;. ">`;

test.each([
  POST_URL,
  'https://www.instagram.com/reels/Code_1-a/',
  'https://www.instagram.com/ada.eats/reel/Code_1-a/?igsh=abc',
  'http://instagram.com/tv/Code_1-a',
  'instagram.com/p/Code_1-a',
  'https://www.instagram.com/share/Other',
  'https://www.instagram.com/share/reel/Other/',
])('%s is read as the post', async (link) => {
  const post = await readFakeLink(link, {
    [EMBED_URL]: EMBED_PAGE,
    'https://www.instagram.com/share/Other': redirectTo(`${POST_URL}?igsh=abc`),
    'https://www.instagram.com/share/reel/Other': redirectTo('/reel/Code_1-a/'),
  });
  expect(post).toMatchObject({
    text: 'Salt & Fig\n📍 @saltandfig',
    authorHandle: 'ada.eats',
    sourceUrl: POST_URL,
  });
});

test('the post page gives the caption when embedding is off', async () => {
  const post = await readFakeLink(POST_URL, {
    [EMBED_URL]: '<div class="EmbedBrokenMedia"></div>',
    [POST_URL]: POST_PAGE,
  });
  expect(post).toMatchObject({ text: 'They said: "go"\nSo we went', authorHandle: 'ada.eats' });
});

test('a refused server asks the phone for the embed page', async () => {
  const pages = {
    [EMBED_URL]: redirectTo('/accounts/login/'),
    'https://www.instagram.com/accounts/login/': '<input type="password">',
  };
  await expect(readFakeLink(POST_URL, pages)).rejects.toMatchObject({ devicePageUrl: EMBED_URL });
});

test('an audio page is not a post', async () => {
  const post = readFakeLink('https://www.instagram.com/reels/audio/123/', {
    'https://www.instagram.com/p/audio/embed/captioned/': EMBED_PAGE,
  });
  await expect(post).rejects.toThrow(UnreadablePostError);
});

test('a profile link names its account', async () => {
  const post = await readFakeLink('https://www.instagram.com/saltandfig?igsh=abc');
  expect(post.text).toBe('📍 @saltandfig');
});
