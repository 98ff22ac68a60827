import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createFakeSites, redirectTo } from '../../test/fake-sites';
import { startLoopbackServer } from '../../test/loopback-server';
import { fetchPage, MAX_PAGE_BYTES, PageFetchError } from './fetch-page';
import type { OutboundFetch } from './outbound-fetch';

const FIRST_URL = new URL('https://first.example/');

/** Returns a fetch that sends every request to a loopback server. */
async function startSite(handleRequest: RequestListener): Promise<OutboundFetch> {
  const siteUrl = await startLoopbackServer(handleRequest);
  return (_url, init) => fetch(siteUrl, init);
}

test('redirects are followed', async () => {
  const { outboundFetch } = createFakeSites({
    'https://first.example/': redirectTo('https://second.example/a'),
    'https://second.example/a': redirectTo('/b'),
    'https://second.example/b': 'Menu',
  });
  const page = await fetchPage(outboundFetch, FIRST_URL);
  expect([page.url.href, page.text]).toEqual(['https://second.example/b', 'Menu']);
});

test('a redirect to http is upgraded to https', async () => {
  const { outboundFetch } = createFakeSites({
    'https://first.example/': redirectTo('http://second.example/'),
    'https://second.example/': 'Menu',
  });
  expect((await fetchPage(outboundFetch, FIRST_URL)).text).toBe('Menu');
});

test('a redirect loop fails', async () => {
  const { outboundFetch } = createFakeSites({ 'https://first.example/': redirectTo('/') });
  await expect(fetchPage(outboundFetch, FIRST_URL)).rejects.toThrow(PageFetchError);
});

test('a redirect to a host that is not allowed is never requested', async () => {
  const { outboundFetch, requestedUrls } = createFakeSites({
    'https://first.example/': redirectTo('https://second.example/'),
  });
  const isAllowedHost = (hostname: string) => hostname === 'first.example';

  await expect(fetchPage(outboundFetch, FIRST_URL, { isAllowedHost })).rejects.toThrow(
    PageFetchError,
  );
  expect(requestedUrls).toEqual(['https://first.example/']);
});

test('the body is decoded with its declared charset', async () => {
  const headers = { 'content-type': 'text/html; charset=ISO-8859-1' };
  const outboundFetch = async () => new Response(Buffer.from('Crêperie', 'latin1'), { headers });
  expect((await fetchPage(outboundFetch, FIRST_URL)).text).toBe('Crêperie');
});

test('the size limit applies after decompression', async () => {
  const outboundFetch = await startSite((_request, response) => {
    response.writeHead(200, { 'content-encoding': 'gzip' });
    response.end(gzipSync(Buffer.alloc(MAX_PAGE_BYTES + 1)));
  });
  await expect(fetchPage(outboundFetch, FIRST_URL)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('exceeds') },
  });
});

test('the timeout applies to a body that never ends', async () => {
  const outboundFetch = await startSite((_request, response) => response.write('<html>'));
  await expect(fetchPage(outboundFetch, FIRST_URL, { timeoutMs: 100 })).rejects.toMatchObject({
    cause: { name: 'TimeoutError' },
  });
});
