import { readSharedText } from '../src/imports/posts/read-shared-text';
import { createFakeSites, type FakePages } from './fake-sites';

/** Reads `input` with `pages` standing in for every outside site. */
export async function readFakeLink(input: string, pages: FakePages = {}) {
  const { source, ...link } = await readSharedText(createFakeSites(pages).outboundFetch, input);
  return { ...source, ...link };
}
