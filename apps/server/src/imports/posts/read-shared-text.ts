import { MAX_LINK_COMMENT_LENGTH } from '@restaurant-list/core/import-job';
import { tipSchema } from '@restaurant-list/core/place';
import LinkifyIt from 'linkify-it';
import type { OutboundFetch } from '../../outbound/outbound-fetch';
import { UnreadablePostError } from '../import-error';
import type { SourceText } from '../source-text';
import { readArticle } from './article';
import { blueskyReader } from './bluesky';
import { instagramReader, readDevicePage, type DevicePage } from './instagram';
import { createPageFetcher, type Post, type PostReader } from './post-reader';
import { tiktokReader } from './tiktok';
import { xReader } from './x';
import { youtubeReader } from './youtube';

const POST_READERS = [instagramReader, tiktokReader, youtubeReader, xReader, blueskyReader];

const MAX_POST_LENGTH = 100_000;

const linkify = new LinkifyIt({ fuzzyEmail: false }).tlds(['app'], true);

interface SharedLink {
  url: URL;
  /** The input without the link. */
  comment: string;
}

export interface SharedText {
  source: SourceText;
  sourceUrl?: string;
  /** Set when the link was unreadable, and `source` holds only the words around it. */
  linkError?: UnreadablePostError;
}

/** Reads `input`: plain text, or a link to a post or article with or without words around it. */
export async function readSharedText(
  outboundFetch: OutboundFetch,
  input: string,
  devicePage?: DevicePage,
): Promise<SharedText> {
  const link = findSharedLink(input);
  if (!link) return { source: toCaption(input) };

  try {
    const { url, ...post } = devicePage
      ? readDevicePage(devicePage)
      : await readLink(outboundFetch, link.url);
    const text = [post.text.slice(0, MAX_POST_LENGTH), link.comment].filter(Boolean).join('\n\n');
    return { source: { ...post, text }, sourceUrl: toTipUrl(url) };
  } catch (error) {
    if (!(error instanceof UnreadablePostError) || !link.comment) throw error;
    return {
      source: toCaption(link.comment),
      sourceUrl: toTipUrl(link.url.href),
      linkError: error,
    };
  }
}

/** Prefers a post to an article. In running text, a bare domain such as @bar.pitti.it is no link. */
function findSharedLink(input: string): SharedLink | undefined {
  // linkify-it misses a link that directly follows a letter or an emoji.
  const text = input.replace(/(?<=\P{ASCII})(?=https?:\/\/)/gu, ' ');
  const links = (linkify.match(text) ?? [])
    .filter((match) => /^https?:/i.test(match.url) && URL.canParse(match.url))
    .map((match) => ({
      url: new URL(match.url),
      hasScheme: match.schema !== '',
      comment: (text.slice(0, match.index) + text.slice(match.lastIndex)).trim(),
    }));
  return (
    links.find(({ url }) => findPostReader(url.hostname)) ??
    links.find(({ hasScheme, comment }) =>
      hasScheme ? comment.length <= MAX_LINK_COMMENT_LENGTH : comment === '',
    )
  );
}

function readLink(outboundFetch: OutboundFetch, url: URL): Promise<Post> {
  const reader = findPostReader(url.hostname);
  if (!reader) return readArticle(createPageFetcher(outboundFetch), url);
  const isAllowedHost = (hostname: string) => findPostReader(hostname) === reader;
  return reader.readPost(createPageFetcher(outboundFetch, isAllowedHost), url);
}

function findPostReader(hostname: string): PostReader | undefined {
  return POST_READERS.find(({ domains }) =>
    domains.some((domain) => hostname === domain || hostname.endsWith(`.${domain}`)),
  );
}

function toCaption(text: string): SourceText {
  return { text, taggedPlaces: [] };
}

function toTipUrl(url: string): string | undefined {
  return tipSchema.shape.url.safeParse(url).success ? url : undefined;
}
