import { z } from 'zod';
import { UnreadablePostError } from '../import-error';
import { parseJson, type PostReader } from './post-reader';

const POST_PATH = /^\/profile\/([\w.:-]+)\/post\/(\w+)/;
const THREAD_URL = 'https://public.api.bsky.app/xrpc/app.bsky.feed.getPostThread';

const threadSchema = z.object({
  thread: z.object({ post: z.object({ record: z.object({ text: z.string() }) }) }),
});

export const blueskyReader: PostReader = {
  domains: ['bsky.app'],

  async readPost(fetchPage, { pathname }) {
    const [path, authorHandle, key] = POST_PATH.exec(pathname) ?? [];
    if (!path) throw new UnreadablePostError();

    const uri = `at://${authorHandle}/app.bsky.feed.post/${key}`;
    const response = await fetchPage(`${THREAD_URL}?depth=0&uri=${encodeURIComponent(uri)}`);
    const text = parseJson(threadSchema, response?.text)?.thread.post.record.text;
    if (text === undefined) throw new UnreadablePostError();
    return { url: `https://bsky.app${path}`, text, authorHandle, taggedPlaces: [] };
  },
};
