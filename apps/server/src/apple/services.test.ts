import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { createFakeApple } from '../../dev/apple/fake-apple';
import { startTestServer } from '../../test/test-server';
import { systemClock } from '../clock';
import { createAppleServices } from './services';

describe("without Apple's settings", async () => {
  const server = await startTestServer({ services: { apple: await createAppleServices({}) } });
  afterAll(() => server.stop());

  test.each([
    ['POST', '/auth/apple', 501],
    ['POST', '/auth/apple/join', 501],
    ['POST', '/subscriptions/verify', 501],
    ['POST', '/subscriptions/notifications', 501],
    ['GET', '/.well-known/apple-app-site-association', 404],
    ['GET', '/.well-known/assetlinks.json', 404],
  ])('%s %s says that it is not set up', async (method, path, expectedStatus) => {
    expect(await server.anonymous.sendRequest(method, path)).toMatchObject({
      status: expectedStatus,
      body: { message: expect.stringContaining('not set up') },
    });
  });
});

describe("with the apps' identifiers", async () => {
  const apple = await createAppleServices({
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_BUNDLE_ID: 'com.example.ios',
    ANDROID_PACKAGE: 'com.example.android',
    ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:01, BB:02',
  });
  const server = await startTestServer({ services: { apple } });
  afterAll(() => server.stop());

  test('iOS opens share and invite links in the app', async () => {
    const { body } = await server.anonymous.get('/.well-known/apple-app-site-association');
    expect(body.applinks.details).toEqual([
      { appIDs: ['TEAM123456.com.example.ios'], components: [{ '/': '/s/*' }, { '/': '/join/*' }] },
    ]);
  });

  test('Android trusts each signing certificate', async () => {
    const { body } = await server.anonymous.get('/.well-known/assetlinks.json');
    expect(body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'com.example.android',
      sha256_cert_fingerprints: ['AA:01', 'BB:02'],
    });
  });
});

describe('settings that name files', async () => {
  const { appStore, appleId } = await createFakeApple(systemClock);
  const directory = await mkdtemp(join(tmpdir(), 'apple-settings-'));
  afterAll(() => rm(directory, { recursive: true }));
  const environment = {
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_BUNDLE_ID: 'com.example.ios',
    APPLE_APP_ID: '123',
    APPLE_PRODUCT_IDS: 'monthly,yearly',
    APPLE_ROOT_CERTIFICATE_PATHS: join(directory, 'root.cer'),
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY_PATH: join(directory, 'key.p8'),
  };
  const { rootCertificates } = appStore.options;
  const { privateKey } = appleId.options;
  await writeFile(environment.APPLE_ROOT_CERTIFICATE_PATHS, rootCertificates[0]);
  await writeFile(
    environment.APPLE_PRIVATE_KEY_PATH,
    privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );

  test('load the root certificate, with revocation checks on', async () => {
    expect((await createAppleServices(environment)).appStore).toEqual({
      bundleId: 'com.example.ios',
      appAppleId: 123,
      productIds: ['monthly', 'yearly'],
      rootCertificates,
      enableOnlineChecks: true,
    });
  });

  test('load the private key', async () => {
    const { signIn } = await createAppleServices(environment);
    expect(signIn?.privateKey.equals(privateKey)).toBe(true);
  });

  test.each(['APPLE_ROOT_CERTIFICATE_PATHS', 'APPLE_PRIVATE_KEY_PATH'])(
    'report an unreadable %s',
    async (name) => {
      const services = createAppleServices({ ...environment, [name]: join(directory, 'missing') });
      await expect(services).rejects.toThrow(`${name}: cannot read`);
    },
  );
});

test('an incomplete group of settings names what is missing', async () => {
  await expect(createAppleServices({ APPLE_APP_ID: '123' })).rejects.toThrow(
    'APPLE_PRODUCT_IDS is missing',
  );
});
