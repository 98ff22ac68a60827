import type { AnyNode } from 'domhandler';
import { findElements, getVisibleText, parseHtml } from '../html';
import { UnreadablePostError } from '../import-error';
import type { PageFetcher, Post, PostReader } from './post-reader';

const ORIGIN = 'https://www.instagram.com';
const EMBED_SUFFIX = 'embed/captioned/';

// The id in a /share/ link is not a post code: only its redirect gives that.
const SHARE_PATH = /^\/share\/(?:\w+\/)?[\w-]+/;
const POST_PATH = /^\/(?!share\/)(?:[\w.]+\/)?(?:p|reels?|tv)\/(?!audio\/)([\w-]+)/;
const PROFILE_PATH = /^\/(?!(?:accounts|explore|reels|share)\/?$)([\w.]{1,30})\/?$/;

/** A page that the user's phone fetched because Instagram refused it to the server. */
export interface DevicePage {
  url: string;
  html: string;
}

type Caption = Pick<Post, 'text' | 'authorHandle'>;

export const instagramReader: PostReader = {
  domains: ['instagram.com', 'instagr.am'],

  async readPost(fetchPage, url) {
    // People also share a restaurant's own profile, whose handle names it.
    const handle = PROFILE_PATH.exec(url.pathname)?.[1];
    if (handle) return toPost(`${ORIGIN}/${handle}/`, { text: `📍 @${handle}` });

    const postUrl = `${ORIGIN}/p/${await resolvePostCode(fetchPage, url)}/`;
    // An owner can turn embedding off, and then only the post page has the caption.
    for (const pageUrl of [postUrl + EMBED_SUFFIX, postUrl]) {
      const page = await fetchPage(pageUrl);
      const caption = page && parseCaption(page.text);
      if (caption) return toPost(postUrl, caption);
    }
    throw new UnreadablePostError(postUrl + EMBED_SUFFIX);
  },
};

/** When an embed page has no caption, the error asks the phone for the post page. */
export function readDevicePage({ url, html }: DevicePage): Post {
  const postUrl = url.replace(EMBED_SUFFIX, '');
  const caption = parseCaption(html);
  if (!caption) throw new UnreadablePostError(url === postUrl ? null : postUrl);
  return toPost(postUrl, caption);
}

async function resolvePostCode(fetchPage: PageFetcher, url: URL): Promise<string> {
  const sharePath = SHARE_PATH.exec(url.pathname)?.[0];
  const shareUrl = sharePath ? ORIGIN + sharePath : null;
  const redirect = shareUrl
    ? await fetchPage(shareUrl, { shouldStop: (target) => POST_PATH.test(target.pathname) })
    : undefined;
  const code = POST_PATH.exec((redirect?.url ?? url).pathname)?.[1];
  if (!code) throw new UnreadablePostError(shareUrl);
  return code;
}

function parseCaption(html: string): Caption | undefined {
  const document = parseHtml(html);
  return parseEmbedCaption(document) ?? parseMetaCaption(document);
}

function parseEmbedCaption(document: AnyNode): Caption | undefined {
  const [caption] = findElements(document, 'div.Caption');
  if (!caption) return undefined;
  const labels = new Set<AnyNode>(findElements(caption, '.CaptionUsername, .CaptionComments'));
  return {
    text: getVisibleText(caption.children.filter((node) => !labels.has(node))),
    authorHandle: getVisibleText(findElements(caption, '> .CaptionUsername')),
  };
}

/** The description reads: 12K likes, 215 comments - handle on June 12, 2026: "caption". */
function parseMetaCaption(document: AnyNode): Caption | undefined {
  const [meta] = findElements(document, 'meta[property="og:description"]');
  const description = meta?.attribs.content?.replaceAll('\u200e', '') ?? '';
  const separatorIndex = description.indexOf(': "');
  if (separatorIndex === -1) return undefined;
  return {
    text: description
      .slice(separatorIndex + ': "'.length)
      .trimEnd()
      .replace(/"\.?$/, ''),
    authorHandle: /(?:^| )([\w.]{1,30}) on /.exec(description.slice(0, separatorIndex))?.[1],
  };
}

function toPost(url: string, caption: Caption): Post {
  return { url, taggedPlaces: [], ...caption };
}
