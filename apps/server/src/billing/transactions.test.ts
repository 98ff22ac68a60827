import { DAY_MS } from '@restaurant-list/core/time';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { malformedText } from '../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../packages/core/test/run-parameters';
import { createFakeApple } from '../../dev/apple/fake-apple';
import { fetchPlan, submitTransaction } from '../../test/app-store';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();
afterAll(() => server.stop());
const { buildTransaction, signTransaction } = server.apple.appStore;

const encodeSegment = (json: string) => Buffer.from(json).toString('base64url');

test.each(['Production', 'Sandbox'])(
  'a %s transaction grants Premium until it expires',
  async (environment) => {
    const user = await server.signIn();
    const transaction = buildTransaction({ environment, appAccountToken: user.id });

    const { body } = await submitTransaction(server, user, transaction);

    expect(body).toMatchObject({
      plan: 'premium',
      premiumUntil: new Date(transaction.expiresDate).toISOString(),
    });
  },
);

describe('grants nothing for', () => {
  test.each([
    ['an expired transaction', { expiresDate: Date.now() - DAY_MS }, 200],
    ['a refunded transaction', { revocationDate: Date.now() }, 200],
    ["another app's transaction", { bundleId: 'com.example.other' }, 400],
    ['another product', { productId: 'tip.jar' }, 400],
    ['the Xcode environment', { environment: 'Xcode' }, 400],
  ])('%s', async (_description, overrides, expectedStatus) => {
    const user = await server.signIn();
    const { status } = await submitTransaction(server, user, buildTransaction(overrides));
    expect(status).toBe(expectedStatus);
    expect(await fetchPlan(user)).toBe('free');
  });

  test('a certificate chain with an untrusted root', async () => {
    const user = await server.signIn();
    const { appStore: untrustedStore } = await createFakeApple(server.clock);
    const signedTransaction = await untrustedStore.signTransaction(buildTransaction());

    const { body } = await user.post('/subscriptions/verify', { signedTransaction });

    expect(body.code).toBe('invalid_transaction');
  });

  test('a payload that was altered after signing', async () => {
    const user = await server.signIn();
    const [header, , signature] = (await signTransaction(buildTransaction())).split('.');
    const payload = encodeSegment(JSON.stringify(buildTransaction({ signedDate: Date.now() })));

    const { body } = await user.post('/subscriptions/verify', {
      signedTransaction: [header, payload, signature].join('.'),
    });

    expect(body.code).toBe('invalid_transaction');
  });

  test('arbitrary text', async () => {
    const user = await server.signIn();
    const unsignedTokens = fc
      .array(fc.json().map(encodeSegment), { minLength: 3, maxLength: 3 })
      .map((segments) => segments.join('.'));

    await fc.assert(
      fc.asyncProperty(fc.oneof(malformedText, unsignedTokens), async (signedTransaction) => {
        const { body } = await user.post('/subscriptions/verify', { signedTransaction });
        expect(body.code).toBe('invalid_transaction');
      }),
      getRunParameters(40),
    );
  });
});

describe('a subscription', () => {
  test('cannot be claimed by an account that did not buy it', async () => {
    const [buyer, otherUser] = await Promise.all([server.signIn(), server.signIn()]);
    const transaction = buildTransaction({ appAccountToken: buyer.id });

    const { body } = await submitTransaction(server, otherUser, transaction);

    expect(body.code).toBe('subscription_in_use');
    expect(await fetchPlan(otherUser)).toBe('free');
  });

  test('bought outside the app serves one of several parallel claimants', async () => {
    const users = await Promise.all(Array.from({ length: 5 }, () => server.signIn()));
    const transaction = buildTransaction();

    await Promise.all(users.map((user) => submitTransaction(server, user, transaction)));

    const plans = await Promise.all(users.map(fetchPlan));
    expect(plans.filter((plan) => plan === 'premium')).toHaveLength(1);
  });

  test('serves only its latest buyer, even when the first purchase is replayed', async () => {
    const [firstBuyer, latestBuyer] = await Promise.all([server.signIn(), server.signIn()]);
    const firstPurchase = buildTransaction({ appAccountToken: firstBuyer.id });
    await submitTransaction(server, firstBuyer, firstPurchase);

    await submitTransaction(server, latestBuyer, {
      ...firstPurchase,
      appAccountToken: latestBuyer.id,
      purchaseDate: firstPurchase.purchaseDate + DAY_MS,
    });
    await submitTransaction(server, firstBuyer, firstPurchase);

    expect(await fetchPlan(firstBuyer)).toBe('free');
    expect(await fetchPlan(latestBuyer)).toBe('premium');
  });

  test("does not shorten an operator's grant", async () => {
    const user = await server.signIn();
    await server.grantPremium(user.id, 365 * DAY_MS);
    const { premiumUntil } = (await user.get('/me')).body;

    const { body } = await submitTransaction(server, user, buildTransaction());

    expect(body.premiumUntil).toBe(premiumUntil);
  });
});
