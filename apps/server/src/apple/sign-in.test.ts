import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@restaurant-list/core/time';
import fc from 'fast-check';
import { decodeJwt, UnsecuredJWT, type JWTPayload } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { getRunParameters } from '../../../../packages/core/test/run-parameters';
import { createFakeApple } from '../../dev/apple/fake-apple';
import { generateEmail, startTestServer } from '../../test/test-server';

const server = await startTestServer();
afterAll(() => server.stop());
const { createCredential } = server.apple.appleId;

const submitCredential = (credential: object) => server.anonymous.post('/auth/apple', credential);

async function signInWithApple(claims: JWTPayload = {}) {
  return (await submitCredential(await createCredential(claims))).body;
}

test.each([true, 'true'])(
  'a new account takes an email whose email_verified is %j',
  async (isVerified) => {
    const email = generateEmail();
    const { user } = await signInWithApple({ email, email_verified: isVerified });
    expect(user.email).toBe(email);
  },
);

test.each([false, 'false'])(
  'a new account ignores an email whose email_verified is %j',
  async (isVerified) => {
    const { email } = await server.signIn();
    const { user } = await signInWithApple({ email, email_verified: isVerified });
    expect(user.email).toBeNull();
  },
);

test('a new account takes the name that the user shared', async () => {
  const { body } = await submitCredential({ ...(await createCredential()), displayName: 'Ada' });
  expect(body.user.displayName).toBe('Ada');
});

test('the same subject reaches the same account after its email changes', async () => {
  const claims = { sub: randomUUID(), email_verified: true };
  const first = await signInWithApple({ ...claims, email: generateEmail() });
  const second = await signInWithApple({ ...claims, email: generateEmail() });
  expect(second.user.id).toBe(first.user.id);
});

test('parallel first sign-ins create one account', async () => {
  const sub = randomUUID();
  const responses = await Promise.all(Array.from({ length: 5 }, () => signInWithApple({ sub })));
  expect(new Set(responses.map(({ user }) => user.id)).size).toBe(1);
});

test('a nonce works once, in parallel too', async () => {
  const credential = await createCredential();
  const responses = await Promise.all(
    Array.from({ length: 3 }, () => submitCredential(credential)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

describe('rejects an identity token with', () => {
  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'com.example.other' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'other' }],
    ['no nonce', { nonce: undefined }],
  ])('%s', async (_description, claims) => {
    expect((await signInWithApple(claims)).code).toBe('invalid_apple_credential');
  });

  test('the signature of another key', async () => {
    const { appleId: otherIssuer } = await createFakeApple(server.clock);
    expect((await submitCredential(await otherIssuer.createCredential())).status).toBe(401);
  });

  test('no signature', async () => {
    const credential = await createCredential();
    const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();
    expect((await submitCredential({ ...credential, identityToken })).status).toBe(401);
  });

  test('arbitrary text', async () => {
    const credential = await createCredential();
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.string({ unit: 'binary' }), { maxLength: 4 }),
        async (segments) => {
          const { status } = await submitCredential({
            ...credential,
            identityToken: segments.join('.'),
          });
          expect(status).toBe(401);
        },
      ),
      getRunParameters(30),
    );
  });
});

describe('when the email already has an account', () => {
  async function startJoin() {
    const { id: userId, email } = await server.signIn();
    const claims = { sub: randomUUID(), email, email_verified: true };
    return { userId, email, claims, challenge: await signInWithApple(claims) };
  }

  function submitCode(
    { email, joinToken }: { email: string; joinToken: string },
    code = server.mailer.getLatestCode(email),
  ) {
    return server.anonymous.post('/auth/apple/join', { joinToken, code });
  }

  test('Apple alone starts no session', async () => {
    const { email, challenge } = await startJoin();
    expect(challenge).toEqual({ email, joinToken: expect.any(String) });
  });

  test('the emailed code signs in to that account', async () => {
    const { userId, challenge } = await startJoin();
    expect((await submitCode(challenge)).body.user.id).toBe(userId);
  });

  test('the code is needed only once', async () => {
    const { userId, claims, challenge } = await startJoin();
    await submitCode(challenge);
    expect((await signInWithApple(claims)).user.id).toBe(userId);
  });

  test('a wrong code joins nothing', async () => {
    const { claims, challenge } = await startJoin();
    await submitCode(challenge, '00000000');
    expect(await signInWithApple(claims)).toHaveProperty('joinToken');
  });

  test('the join token expires after an hour', async () => {
    const { email, challenge } = await startJoin();
    server.clock.advanceBy(2 * HOUR_MS);
    await server.anonymous.post('/auth/otp/request', { email });
    expect((await submitCode(challenge)).body.code).toBe('invalid_apple_credential');
  });
});
