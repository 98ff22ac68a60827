import type { z } from 'zod';
import { fetchPage, PageFetchError, type Page, type PageOptions } from '../../outbound/fetch-page';
import type { OutboundFetch } from '../../outbound/outbound-fetch';
import type { SourceText } from '../source-text';

export interface Post extends SourceText {
  /** The post's address without the sharer's tracking parameters. */
  url: string;
}

/** Resolves to undefined when the request fails or its status is an error. */
export type PageFetcher = (
  url: string,
  options?: Pick<PageOptions, 'shouldStop'>,
) => Promise<Page | undefined>;

/** Networks answer 200 for a missing post too, so a reader judges each response by its content. */
export interface PostReader {
  /** The only domains, with their subdomains, that the reader's requests may reach. */
  domains: string[];
  /** Throws an UnreadablePostError when `url` is not a public post. */
  readPost: (fetchPage: PageFetcher, url: URL) => Promise<Post>;
}

export function createPageFetcher(
  outboundFetch: OutboundFetch,
  isAllowedHost?: PageOptions['isAllowedHost'],
): PageFetcher {
  return async (url, options) => {
    try {
      const page = await fetchPage(outboundFetch, new URL(url), { ...options, isAllowedHost });
      return page.status < 400 ? page : undefined;
    } catch (error) {
      if (error instanceof PageFetchError) return undefined;
      throw error;
    }
  };
}

/** Returns undefined when `text` is missing, is not JSON or does not fit `schema`. */
export function parseJson<Output>(schema: z.ZodType<Output>, text = ''): Output | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
