import { describe, expect, test } from 'vitest';
import { readFakeLink } from '../../../test/read-fake-link';
import { UnreadablePostError } from '../import-error';

describe('YouTube', () => {
  const watchUrl = 'https://www.youtube.com/watch?v=abcdefghijk';
  const oembed = { 'https://www.youtube.com/oembed': { title: 'Eating Leeds' } };

  test.each([
    'https://m.youtube.com/watch?v=abcdefghijk&t=9s',
    'https://youtu.be/abcdefghijk?si=abc',
    'https://youtube.com/shorts/abcdefghijk',
  ])('%s gives the title and the whole description', async (link) => {
    const player = { videoDetails: { shortDescription: '0:10 "Salt & Fig"\n4:20 Nonna' } };
    const post = await readFakeLink(link, {
      ...oembed,
      [watchUrl]: `<script>var ytInitialPlayerResponse = ${JSON.stringify(player)};</script>`,
    });
    expect(post.text).toBe('Eating Leeds\n\n0:10 "Salt & Fig"\n4:20 Nonna');
  });

  test('a refused watch page leaves the title', async () => {
    expect((await readFakeLink(watchUrl, oembed)).text).toBe('Eating Leeds');
  });
});

describe('X', () => {
  const link = 'https://twitter.com/ada/status/1234567890123456789?s=20';
  const syndicationUrl = 'https://cdn.syndication.twimg.com/tweet-result';

  test('the text of a post is unescaped', async () => {
    const post = await readFakeLink(link, {
      [syndicationUrl]: { __typename: 'Tweet', text: 'Salt &amp; Fig\nGo' },
    });
    expect(post.text).toBe('Salt & Fig\nGo');
  });

  test('oEmbed is the fallback', async () => {
    const post = await readFakeLink(link, {
      'https://publish.x.com/oembed': { html: '<blockquote><p>Nonna<br>Go</p>— Ada</blockquote>' },
    });
    expect(post.text).toBe('Nonna\nGo');
  });

  test('a deleted post is unreadable', async () => {
    const post = readFakeLink(link, { [syndicationUrl]: { __typename: 'TweetTombstone' } });
    await expect(post).rejects.toThrow(UnreadablePostError);
  });
});

test('a Bluesky post is read from the public API', async () => {
  const post = await readFakeLink('https://bsky.app/profile/ada.example/post/3kabc', {
    'https://public.api.bsky.app/xrpc/app.bsky.feed.getPostThread': {
      thread: { post: { record: { text: 'Lunch at Nonna' } } },
    },
  });
  expect(post.text).toBe('Lunch at Nonna');
});
