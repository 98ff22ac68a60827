import { textContent } from 'domutils';
import { z } from 'zod';
import { findElements, parseHtml } from '../html';
import { UnreadablePostError } from '../import-error';
import { parseJson, type PageFetcher, type Post, type PostReader } from './post-reader';

const ORIGIN = 'https://www.tiktok.com';
const POST_PATH = /^\/(?:@([\w.-]*)\/(?:video|photo)|v)\/(\d+)/;
const FOOD_CATEGORY = /food|drink|dining|restaurant/i;

const itemSchema = z.object({
  desc: z.string(),
  author: z.object({ uniqueId: z.string() }).optional().catch(undefined),
  /** The text that the author laid over the video. */
  stickersOnItem: z.array(z.object({ stickerText: z.array(z.string()) })).catch([]),
  poi: z
    .object({ name: z.string(), address: z.string().catch(''), category: z.string().catch('') })
    .optional()
    .catch(undefined),
});

const pageDataSchema = z.object({
  __DEFAULT_SCOPE__: z.object({
    'webapp.video-detail': z.object({ itemInfo: z.object({ itemStruct: itemSchema }) }),
  }),
});

const oembedSchema = z.object({
  // A profile has an oEmbed response too.
  embed_type: z.literal('video'),
  title: z.string(),
  author_unique_id: z.string().optional(),
});

export const tiktokReader: PostReader = {
  domains: ['tiktok.com'],

  async readPost(fetchPage, url) {
    const videoUrl = await resolveVideoUrl(fetchPage, url);
    // Only the page has the tagged place, but it is refused more often than oEmbed.
    const post = (await readPage(fetchPage, videoUrl)) ?? (await readOembed(fetchPage, videoUrl));
    if (!post) throw new UnreadablePostError();
    return post;
  },
};

/** Expands a short link. A photo post is served under /video/ too, and oEmbed accepts only that. */
async function resolveVideoUrl(fetchPage: PageFetcher, url: URL): Promise<string> {
  const isPostUrl = ({ pathname }: URL) => POST_PATH.test(pathname);
  const postUrl = isPostUrl(url)
    ? url
    : (await fetchPage(url.href, { shouldStop: isPostUrl }))?.url;
  const [, handle, id] = POST_PATH.exec(postUrl?.pathname ?? '') ?? [];
  if (!id) throw new UnreadablePostError();
  return `${ORIGIN}/@${handle || 'i'}/video/${id}`;
}

async function readPage(fetchPage: PageFetcher, url: string): Promise<Post | undefined> {
  const page = await fetchPage(url);
  const [script] = findElements(parseHtml(page?.text ?? ''), '#__UNIVERSAL_DATA_FOR_REHYDRATION__');
  const data = script && parseJson(pageDataSchema, textContent(script));
  if (!data) return undefined;

  const { desc, author, stickersOnItem, poi } =
    data.__DEFAULT_SCOPE__['webapp.video-detail'].itemInfo.itemStruct;
  // Authors also tag cities, parks and shops.
  const isRestaurantTag = poi && (poi.category === '' || FOOD_CATEGORY.test(poi.category));
  return {
    url,
    text: [desc, ...stickersOnItem.flatMap((sticker) => sticker.stickerText)].join('\n'),
    authorHandle: author?.uniqueId,
    taggedPlaces: isRestaurantTag ? [{ name: poi.name, address: poi.address }] : [],
  };
}

async function readOembed(fetchPage: PageFetcher, url: string): Promise<Post | undefined> {
  const response = await fetchPage(`${ORIGIN}/oembed?url=${encodeURIComponent(url)}`);
  const oembed = parseJson(oembedSchema, response?.text);
  if (!oembed) return undefined;
  const { title: text, author_unique_id: authorHandle } = oembed;
  return { url, text, authorHandle, taggedPlaces: [] };
}
