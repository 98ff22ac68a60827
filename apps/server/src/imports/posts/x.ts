import { textContent } from 'domutils';
import { z } from 'zod';
import { findElements, getVisibleText, parseHtml } from '../html';
import { UnreadablePostError } from '../import-error';
import { parseJson, type PageFetcher, type PostReader } from './post-reader';

const STATUS_PATH = /^\/(\w+)(?:\/web)?\/status\/(\d{1,20})/;

const tweetSchema = z.object({ __typename: z.literal('Tweet'), text: z.string() });
const oembedSchema = z.object({ html: z.string() });

export const xReader: PostReader = {
  domains: ['x.com', 'twitter.com', 'cdn.syndication.twimg.com'],

  async readPost(fetchPage, { pathname }) {
    const [, authorHandle, id] = STATUS_PATH.exec(pathname) ?? [];
    if (!id) throw new UnreadablePostError();

    const url = `https://x.com/${authorHandle}/status/${id}`;
    const text =
      (await readSyndicatedText(fetchPage, id)) ?? (await readOembedText(fetchPage, url));
    if (text === undefined) throw new UnreadablePostError();
    return { url, text, authorHandle, taggedPlaces: [] };
  },
};

async function readSyndicatedText(fetchPage: PageFetcher, id: string): Promise<string | undefined> {
  // The formula of X's own embed script.
  const token = ((Number(id) / 1e15) * Math.PI).toString(36).replace(/[0.]/g, '');
  const response = await fetchPage(
    `https://cdn.syndication.twimg.com/tweet-result?id=${id}&token=${token}`,
  );
  const tweet = parseJson(tweetSchema, response?.text);
  // `text` is HTML-escaped.
  return tweet && textContent(parseHtml(tweet.text));
}

async function readOembedText(fetchPage: PageFetcher, url: string): Promise<string | undefined> {
  const response = await fetchPage(`https://publish.x.com/oembed?url=${encodeURIComponent(url)}`);
  const oembed = parseJson(oembedSchema, response?.text);
  return oembed && getVisibleText(findElements(parseHtml(oembed.html), 'p'));
}
