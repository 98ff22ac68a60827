import type { Document } from 'domhandler';
import { findElements, getVisibleText, parseHtml } from '../html';
import { UnreadablePostError } from '../import-error';
import type { PageFetcher, Post } from './post-reader';
import { findStructuredPlaces } from './structured-data';

/** A page with less text than this is a shell that a script fills, or a login form. */
const MIN_ARTICLE_LENGTH = 600;

const LOGIN_PATH = /\/(?:log|sign)[-_]?in(?:\.\w+)?(?:\/|$)/i;
const TRACKING_PARAMETER = /^(?:utm_|fbclid$|gclid$)/;

export async function readArticle(fetchPage: PageFetcher, url: URL): Promise<Post> {
  const page = await fetchPage(url.href);
  if (!page || !/html/i.test(page.contentType) || LOGIN_PATH.test(page.url.pathname)) {
    throw new UnreadablePostError();
  }
  const document = parseHtml(page.text);
  const taggedPlaces = findStructuredPlaces(document);
  const text = getArticleText(document);
  if (!text && taggedPlaces.length === 0) throw new UnreadablePostError();
  return { url: removeTrackingParameters(page.url), text, taggedPlaces };
}

function getArticleText(document: Document): string {
  const text = getContentText(document);
  if (text.length >= MIN_ARTICLE_LENGTH) return text;
  if (findElements(document, 'input[type="password"]').length > 0) return '';

  const [meta] = findElements(
    document,
    'meta[property="og:description"], meta[name="description"]',
  );
  return [meta?.attribs.content, text].filter(Boolean).join('\n\n');
}

/** Some pages put each list item or teaser in an <article>, so only a single one is the content. */
function getContentText(document: Document): string {
  for (const selector of ['article', 'main']) {
    const containers = findElements(document, selector);
    const text = containers.length === 1 ? getVisibleText(containers) : '';
    if (text.length >= MIN_ARTICLE_LENGTH) return text;
  }
  return getVisibleText(document.children);
}

function removeTrackingParameters(url: URL): string {
  const parameters = [...url.searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name));
  const cleanUrl = new URL(url);
  cleanUrl.search = new URLSearchParams(parameters).toString();
  return cleanUrl.href;
}
