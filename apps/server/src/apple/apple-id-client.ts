import { createHash } from 'node:crypto';
import { ApiError } from '@restaurant-list/core/api-error';
import { emailSchema } from '@restaurant-list/core/auth';
import { MINUTE_MS, SECOND_MS } from '@restaurant-list/core/time';
import { createRemoteJWKSet, customFetch, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock';
import type { AppleSignInOptions } from './services';

const APPLE_ID_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

const identityClaimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface VerifiedIdentity {
  subject: string;
  /** Null unless Apple has verified it. */
  email: string | null;
  nonceHash: string;
  expiresAt: Date;
}

export interface AppleIdClient {
  /** Checks the signature, issuer, audience, expiry and nonce, or throws a 401. */
  verifyIdentityToken(identityToken: string, nonce: string): Promise<VerifiedIdentity>;
  fetchRefreshToken(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

export class InvalidAppleCredentialError extends ApiError {
  constructor() {
    super(401, 'invalid_apple_credential', "That didn't work. Sign in with Apple again.");
  }
}

export function createAppleIdClient(
  { teamId, bundleId, keyId, privateKey, fetch }: AppleSignInOptions,
  clock: Clock,
): AppleIdClient {
  const publicKeys = createRemoteJWKSet(new URL('/auth/keys', APPLE_ID_ORIGIN), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
    [customFetch]: sendRequest,
  });

  async function sendRequest(url: string, init: RequestInit): Promise<Response> {
    const response = await fetch(url, init).catch(() => Response.error());
    if (response.ok) return response;
    throw new ApiError(503, 'apple_unavailable', `${url} failed with status ${response.status}`);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ID_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(clock.now())
      .setExpirationTime(new Date(clock.now().getTime() + CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
    return sendRequest(APPLE_ID_ORIGIN + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  async function verifyClaims(identityToken: string) {
    try {
      const { payload } = await jwtVerify(identityToken, publicKeys, {
        algorithms: ['RS256'],
        issuer: APPLE_ID_ORIGIN,
        audience: bundleId,
        requiredClaims: ['sub', 'exp', 'nonce'],
        currentDate: clock.now(),
      });
      return identityClaimsSchema.parse(payload);
    } catch (error) {
      throw error instanceof errors.JOSEError ? new InvalidAppleCredentialError() : error;
    }
  }

  return {
    async verifyIdentityToken(identityToken, nonce) {
      const claims = await verifyClaims(identityToken);
      const nonceHash = createHash('sha256').update(nonce).digest('hex');
      if (claims.nonce !== nonceHash) throw new InvalidAppleCredentialError();
      return {
        subject: claims.sub,
        email: claims.email_verified ? claims.email : null,
        nonceHash,
        expiresAt: new Date(claims.exp * SECOND_MS),
      };
    },

    async fetchRefreshToken(code) {
      const response = await postForm('/auth/token', { code, grant_type: 'authorization_code' });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },

    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
