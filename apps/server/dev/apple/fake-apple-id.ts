import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import type { AppleCredential } from '@restaurant-list/core/apple-sign-in';
import { MINUTE_MS, SECOND_MS } from '@restaurant-list/core/time';
import {
  exportJWK,
  generateKeyPair,
  jwtVerify,
  SignJWT,
  type GenerateKeyPairResult,
  type JWTPayload,
} from 'jose';
import type { AppleSignInOptions } from '../../src/apple/services';
import type { Clock } from '../../src/clock';

const ORIGIN = 'https://appleid.apple.com';
const IDENTITY_KEY_HEADER = { alg: 'RS256', kid: 'dev-identity-key' };
const IDENTITY_TOKEN_LIFETIME_MS = 10 * MINUTE_MS;

export interface FakeAppleId {
  /** Routes the real client's requests to this stand-in. */
  options: AppleSignInOptions;
  /** The authorization codes whose refresh tokens have been revoked. */
  revokedAuthorizationCodes: string[];
  /** Returns what the app sends after Apple's sheet. `claims` override the identity token's. */
  createCredential(claims?: JWTPayload): Promise<AppleCredential>;
}

/** Stands in for appleid.apple.com: its public keys, its code exchange and its revocation. */
export function createFakeAppleId(
  { teamId, bundleId }: Pick<AppleSignInOptions, 'teamId' | 'bundleId'>,
  clock: Clock,
): FakeAppleId {
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const codesByRefreshToken = new Map<string, string>();
  const revokedAuthorizationCodes: string[] = [];

  // Generated on first use, because an RSA key is slow to generate and most tests need none.
  let identityKeys: Promise<GenerateKeyPairResult> | undefined;
  const getIdentityKeys = () => (identityKeys ??= generateKeyPair(IDENTITY_KEY_HEADER.alg));

  async function handleRequest(url: string, { body }: RequestInit): Promise<Response> {
    if (url === `${ORIGIN}/auth/keys`) {
      const publicKey = await exportJWK((await getIdentityKeys()).publicKey);
      return Response.json({ keys: [{ ...publicKey, ...IDENTITY_KEY_HEADER }] });
    }
    const form = new URLSearchParams(await new Response(body).text());
    await jwtVerify(form.get('client_secret') ?? '', clientKeys.publicKey, {
      issuer: teamId,
      subject: bundleId,
      audience: ORIGIN,
      currentDate: clock.now(),
    });
    if (url === `${ORIGIN}/auth/token`) return exchangeCode(form.get('code') ?? '');
    if (url === `${ORIGIN}/auth/revoke`) return revokeToken(form.get('token') ?? '');
    return new Response(null, { status: 404 });
  }

  function exchangeCode(authorizationCode: string): Response {
    const refreshToken = randomUUID();
    codesByRefreshToken.set(refreshToken, authorizationCode);
    return Response.json({ refresh_token: refreshToken });
  }

  function revokeToken(refreshToken: string): Response {
    const authorizationCode = codesByRefreshToken.get(refreshToken);
    if (authorizationCode) revokedAuthorizationCodes.push(authorizationCode);
    // Apple responds with 200 for an unknown token too.
    return new Response();
  }

  return {
    options: {
      teamId,
      bundleId,
      keyId: 'DEVKEY0000',
      privateKey: clientKeys.privateKey,
      fetch: handleRequest,
    },
    revokedAuthorizationCodes,

    async createCredential(claims) {
      const nonce = randomUUID();
      const identityToken = await new SignJWT({
        iss: ORIGIN,
        aud: bundleId,
        sub: randomUUID(),
        exp: Math.floor((clock.now().getTime() + IDENTITY_TOKEN_LIFETIME_MS) / SECOND_MS),
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      })
        .setProtectedHeader(IDENTITY_KEY_HEADER)
        .sign((await getIdentityKeys()).privateKey);
      return { identityToken, authorizationCode: randomUUID(), nonce };
    },
  };
}
