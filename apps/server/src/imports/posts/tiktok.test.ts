import { expect, test } from 'vitest';
import { redirectTo } from '../../../test/fake-sites';
import { readFakeLink } from '../../../test/read-fake-link';
import { UnreadablePostError } from '../import-error';

const ID = '7312345678901234567';
const VIDEO_URL = `https://www.tiktok.com/@ada/video/${ID}`;

function buildPage(videoDetail: object) {
  const data = { __DEFAULT_SCOPE__: { 'webapp.video-detail': videoDetail } };
  return `<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__">${JSON.stringify(data)}</script>`;
}

function buildVideoPage(item: object = {}) {
  return buildPage({ statusCode: 0, itemInfo: { itemStruct: { desc: 'Noodles', ...item } } });
}

test.each([
  `${VIDEO_URL}?_t=abc`,
  `https://www.tiktok.com/@ada/photo/${ID}`,
  `https://m.tiktok.com/v/${ID}.html`,
  'https://vt.tiktok.com/Short/',
  'https://www.tiktok.com/t/Short/',
])('%s is read as the post', async (link) => {
  const post = await readFakeLink(link, {
    [VIDEO_URL]: buildVideoPage(),
    [`https://www.tiktok.com/@i/video/${ID}`]: buildVideoPage(),
    'https://vt.tiktok.com/Short/': redirectTo(`https://www.tiktok.com/@/video/${ID}`),
    'https://www.tiktok.com/t/Short/': redirectTo(`/@ada/photo/${ID}?_r=1`),
  });
  expect(post.text).toBe('Noodles');
});

test('a tagged restaurant comes with its address', async () => {
  const poi = { name: 'Salt & Fig', address: '1 Mill Lane, Leeds', category: 'Food and Drink' };
  const post = await readFakeLink(VIDEO_URL, { [VIDEO_URL]: buildVideoPage({ poi }) });
  expect(post.taggedPlaces).toEqual([{ name: 'Salt & Fig', address: '1 Mill Lane, Leeds' }]);
});

test('a tagged park is not a restaurant', async () => {
  const poi = { name: 'Mill Park', address: 'Leeds', category: 'Outdoors and Traveling' };
  const post = await readFakeLink(VIDEO_URL, { [VIDEO_URL]: buildVideoPage({ poi }) });
  expect(post.taggedPlaces).toEqual([]);
});

test('text over the video follows the caption', async () => {
  const stickersOnItem = [{ stickerText: ['📍 Salt & Fig'] }];
  const post = await readFakeLink(VIDEO_URL, { [VIDEO_URL]: buildVideoPage({ stickersOnItem }) });
  expect(post.text).toBe('Noodles\n📍 Salt & Fig');
});

test('oEmbed gives the caption when the page is a challenge', async () => {
  const post = await readFakeLink(VIDEO_URL, {
    [VIDEO_URL]: '<p>Verify to continue</p>',
    'https://www.tiktok.com/oembed': { embed_type: 'video', title: 'Dumplings' },
  });
  expect(post.text).toBe('Dumplings');
});

test('a private post is unreadable', async () => {
  const post = readFakeLink(VIDEO_URL, { [VIDEO_URL]: buildPage({ statusCode: 10216 }) });
  await expect(post).rejects.toThrow(UnreadablePostError);
});

test('a short link is not followed away from TikTok', async () => {
  const post = readFakeLink('https://vm.tiktok.com/Short/', {
    'https://vm.tiktok.com/Short/': redirectTo('https://other.example/'),
    'https://other.example/': redirectTo(VIDEO_URL),
    [VIDEO_URL]: buildVideoPage(),
  });
  await expect(post).rejects.toThrow(UnreadablePostError);
});
