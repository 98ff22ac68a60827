import type { JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { DAY_MS } from '@restaurant-list/core/time';
import { afterAll, describe, expect, test } from 'vitest';
import type { Notification } from '../../dev/apple/fake-app-store';
import { createFakeApple } from '../../dev/apple/fake-apple';
import {
  createSubscriber,
  deliverNotification,
  fetchPlan,
  refundTransaction,
  submitTransaction,
} from '../../test/app-store';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();
afterAll(() => server.stop());
const { buildTransaction, signNotification, signTransaction } = server.apple.appStore;

async function sendNotification(notification: Notification) {
  return deliverNotification(server, await signNotification(notification));
}

function buildRenewal({ originalTransactionId, appAccountToken }: JWSTransactionDecodedPayload) {
  return buildTransaction({ originalTransactionId, appAccountToken });
}

function signGracePeriod(transaction: JWSTransactionDecodedPayload) {
  return signNotification({
    notificationType: 'DID_FAIL_TO_RENEW',
    subtype: 'GRACE_PERIOD',
    transaction,
    renewalInfo: { gracePeriodExpiresDate: transaction.expiresDate + 16 * DAY_MS },
  });
}

test('a purchase that the app never reported grants Premium', async () => {
  const user = await server.signIn();
  const transaction = buildTransaction({ appAccountToken: user.id, environment: 'Production' });
  await sendNotification({ notificationType: 'SUBSCRIBED', transaction });
  expect(await fetchPlan(user)).toBe('premium');
});

test('a renewal extends Premium', async () => {
  const { user, transaction } = await createSubscriber(server);
  server.clock.advanceBy(31 * DAY_MS);
  await sendNotification({ notificationType: 'DID_RENEW', transaction: buildRenewal(transaction) });
  expect(await fetchPlan(user)).toBe('premium');
});

test('disabling renewal leaves the paid period', async () => {
  const { user, transaction } = await createSubscriber(server);
  await sendNotification({
    notificationType: 'DID_CHANGE_RENEWAL_STATUS',
    subtype: 'AUTO_RENEW_DISABLED',
    transaction,
    renewalInfo: { autoRenewStatus: 0 },
  });
  expect(await fetchPlan(user)).toBe('premium');
});

test('an expired subscription is on the free plan', async () => {
  const { user, transaction } = await createSubscriber(server);
  server.clock.advanceBy(31 * DAY_MS);
  await sendNotification({ notificationType: 'EXPIRED', transaction });
  expect(await fetchPlan(user)).toBe('free');
});

test('a delayed expiry does not end a later resubscription', async () => {
  const { user, transaction } = await createSubscriber(server);
  server.clock.advanceBy(31 * DAY_MS);
  const delayedExpiry = await signNotification({ notificationType: 'EXPIRED', transaction });
  await sendNotification({
    notificationType: 'SUBSCRIBED',
    transaction: buildRenewal(transaction),
  });

  await deliverNotification(server, delayedExpiry);

  expect(await fetchPlan(user)).toBe('premium');
});

describe('a 16-day grace period', () => {
  test.each([
    [15, 'premium'],
    [17, 'free'],
  ])('after %i days leaves the %s plan', async (dayCount, expectedPlan) => {
    const { user, transaction } = await createSubscriber(server);
    server.clock.advanceBy(30 * DAY_MS);
    await deliverNotification(server, await signGracePeriod(transaction));

    server.clock.advanceBy(dayCount * DAY_MS);

    expect(await fetchPlan(user)).toBe(expectedPlan);
  });

  test('survives the app sending the expired transaction', async () => {
    const { user, transaction } = await createSubscriber(server);
    server.clock.advanceBy(31 * DAY_MS);
    await deliverNotification(server, await signGracePeriod(transaction));

    await submitTransaction(server, user, transaction);

    expect(await fetchPlan(user)).toBe('premium');
  });

  test('survives a delayed earlier notification', async () => {
    const { user, transaction } = await createSubscriber(server);
    const delayedPurchase = await signNotification({ notificationType: 'SUBSCRIBED', transaction });
    server.clock.advanceBy(31 * DAY_MS);
    await deliverNotification(server, await signGracePeriod(transaction));

    await deliverNotification(server, delayedPurchase);

    expect(await fetchPlan(user)).toBe('premium');
  });
});

describe('a refund', () => {
  test('ends Premium', async () => {
    const { user, transaction } = await createSubscriber(server);
    await refundTransaction(server, transaction);
    expect(await fetchPlan(user)).toBe('free');
  });

  test('of an earlier period leaves the current one', async () => {
    const { user, transaction } = await createSubscriber(server);
    server.clock.advanceBy(30 * DAY_MS);
    await submitTransaction(server, user, buildRenewal(transaction));

    await refundTransaction(server, transaction);

    expect(await fetchPlan(user)).toBe('premium');
  });

  test('can be reversed', async () => {
    const { user, transaction } = await createSubscriber(server);
    await refundTransaction(server, transaction);
    server.clock.advanceBy(DAY_MS);

    await sendNotification({ notificationType: 'REFUND_REVERSED', transaction });

    expect(await fetchPlan(user)).toBe('premium');
  });

  test('holds against repeats of the purchase notification that arrive in parallel', async () => {
    const { user, transaction } = await createSubscriber(server);
    const purchase = await signNotification({ notificationType: 'SUBSCRIBED', transaction });
    server.clock.advanceBy(DAY_MS);

    await Promise.all([
      refundTransaction(server, transaction),
      ...Array.from({ length: 5 }, () => deliverNotification(server, purchase)),
    ]);

    expect(await fetchPlan(user)).toBe('free');
  });

  test('holds when the purchase is first claimed afterwards', async () => {
    const user = await server.signIn();
    const transaction = buildTransaction();
    const signedTransaction = await signTransaction(transaction);
    server.clock.advanceBy(DAY_MS);
    await refundTransaction(server, transaction);

    const { body } = await user.post('/subscriptions/verify', { signedTransaction });

    expect(body.plan).toBe('free');
  });
});

test('a notification with no transaction is acknowledged', async () => {
  expect((await sendNotification({ notificationType: 'TEST' })).status).toBe(204);
});

test('a notification with an untrusted root is rejected', async () => {
  const { appStore: untrustedStore } = await createFakeApple(server.clock);
  const signedPayload = await untrustedStore.signNotification({ notificationType: 'TEST' });
  expect((await deliverNotification(server, signedPayload)).status).toBe(400);
});
