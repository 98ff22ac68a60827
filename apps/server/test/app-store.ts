import type { JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import type { TestClient } from './test-client';
import type { TestServer } from './test-server';

/** Sends `transaction` as the app does after a purchase or a restore. */
export async function submitTransaction(
  server: TestServer,
  user: TestClient,
  transaction: JWSTransactionDecodedPayload,
) {
  const signedTransaction = await server.apple.appStore.signTransaction(transaction);
  return user.post('/subscriptions/verify', { signedTransaction });
}

/** Signs in a new user, who buys 30 days of Premium. */
export async function createSubscriber(server: TestServer) {
  const user = await server.signIn();
  const transaction = server.apple.appStore.buildTransaction({ appAccountToken: user.id });
  await submitTransaction(server, user, transaction);
  return { user, transaction };
}

export function deliverNotification(server: TestServer, signedPayload: string) {
  return server.anonymous.post('/subscriptions/notifications', { signedPayload });
}

export async function refundTransaction(
  server: TestServer,
  transaction: JWSTransactionDecodedPayload,
) {
  const signedPayload = await server.apple.appStore.signNotification({
    notificationType: 'REFUND',
    transaction: { ...transaction, revocationDate: server.clock.now().getTime() },
  });
  await deliverNotification(server, signedPayload);
}

export async function fetchPlan(user: TestClient) {
  return (await user.get('/me')).body.plan;
}
