import { expect, test, vi } from 'vitest';
import { redirectTo } from '../../test/fake-sites';
import { fetchPage, PageFetchError } from './fetch-page';
import { createOutboundFetch, isPublicAddress, type OutboundFetch } from './outbound-fetch';

const init = { headers: {}, signal: new AbortController().signal };

const createLoopbackResolver = () => vi.fn(async () => [{ address: '127.0.0.1', family: 4 }]);

test.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.0.0.1',
  '172.16.0.1',
  '192.168.0.1',
  '100.64.0.1',
  '169.254.0.1',
  '224.0.0.1',
  '::1',
  '::127.0.0.1',
  '::ffff:10.0.0.1',
  '64:ff9b::a00:1',
  '2002:a00:1::',
  'fd00::1',
  'fe80::1',
  'fec0::1',
])('%s is classified as not public', (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(['93.184.216.34', '2606:2800:220:1::1'])('%s is classified as public', (address) => {
  expect(isPublicAddress(address)).toBe(true);
});

test.each([
  'http://site.example/',
  'https://site.example:8443/',
  'https://user:password@site.example/',
  'https://127.0.0.1/',
  'https://2130706433/',
  'https://[::1]/',
])('%s is refused before any connection', async (url) => {
  const outboundFetch = createOutboundFetch(createLoopbackResolver());
  await expect(outboundFetch(new URL(url), init)).rejects.toThrow('must be HTTPS on port 443');
});

test('a hostname that resolves to loopback is refused at connection', async () => {
  const outboundFetch = createOutboundFetch(createLoopbackResolver());
  await expect(outboundFetch(new URL('https://site.example/'), init)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('not public') },
  });
});

test('the target of a redirect is checked too', async () => {
  const guardedFetch = createOutboundFetch(createLoopbackResolver());
  const redirect = redirectTo('https://internal.example/');
  const outboundFetch: OutboundFetch = (url, init) =>
    url.hostname === 'public.example' ? redirect(url, init) : guardedFetch(url, init);

  const page = fetchPage(outboundFetch, new URL('https://public.example/'));

  await expect(page).rejects.toThrow(PageFetchError);
  await expect(page).rejects.toMatchObject({
    cause: { cause: { message: expect.stringContaining('not public') } },
  });
});
