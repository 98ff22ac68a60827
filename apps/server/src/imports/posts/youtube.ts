import { z } from 'zod';
import { UnreadablePostError } from '../import-error';
import { parseJson, type PostReader } from './post-reader';

const ORIGIN = 'https://www.youtube.com';
const VIDEO_PATH = /^\/(?:(?:shorts|live|embed)\/)?([\w-]{11})\/?$/;

// The player's data is inside a script, so only this one JSON string is cut out of it.
const DESCRIPTION_PROPERTY = /"shortDescription":("(?:[^"\\]|\\.){0,50000}")/;

const oembedSchema = z.object({ title: z.string() });

export const youtubeReader: PostReader = {
  domains: ['youtube.com', 'youtu.be'],

  async readPost(fetchPage, { pathname, searchParams }) {
    const id = searchParams.get('v') ?? VIDEO_PATH.exec(pathname)?.[1];
    if (!id) throw new UnreadablePostError();

    // oEmbed is dependable but has no description. The watch page may be refused to a server.
    const url = `${ORIGIN}/watch?v=${encodeURIComponent(id)}`;
    const [oembedResponse, watchPage] = await Promise.all([
      fetchPage(`${ORIGIN}/oembed?url=${encodeURIComponent(url)}`),
      fetchPage(url),
    ]);
    const title = parseJson(oembedSchema, oembedResponse?.text)?.title;
    const description = parseJson(z.string(), watchPage?.text.match(DESCRIPTION_PROPERTY)?.[1]);
    const text = [title, description].filter(Boolean).join('\n\n');
    if (!text) throw new UnreadablePostError();
    return { url, text, taggedPlaces: [] };
  },
};
