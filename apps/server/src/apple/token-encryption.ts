import { hkdfSync } from 'node:crypto';
import { EncryptJWT, jwtDecrypt, type JWTPayload } from 'jose';
import type { Context } from '../services';

type EncryptionContext = Pick<Context, 'clock' | 'settings'>;

/** Each purpose has its own key, so that one kind of token is never accepted as the other. */
type Purpose = 'apple-join-token' | 'apple-refresh-token';

export function encryptClaims(
  { settings }: EncryptionContext,
  purpose: Purpose,
  claims: JWTPayload,
): Promise<string> {
  return new EncryptJWT(claims)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(settings.secretKey, purpose));
}

/** Throws when `token` was altered or its `exp` claim has passed. */
export async function decryptClaims<Claims>(
  { clock, settings }: EncryptionContext,
  purpose: Purpose,
  token: string,
): Promise<Claims> {
  const { payload } = await jwtDecrypt<Claims>(token, deriveKey(settings.secretKey, purpose), {
    keyManagementAlgorithms: ['dir'],
    currentDate: clock.now(),
  });
  return payload;
}

function deriveKey(secretKey: string, purpose: Purpose): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secretKey, '', purpose, 32));
}
