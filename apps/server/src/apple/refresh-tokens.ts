import type { Context } from '../services';
import { createAppleIdClient, type AppleIdClient } from './apple-id-client';
import type { AppleIdentity } from './identities';
import { decryptClaims, encryptClaims } from './token-encryption';

export type RefreshTokenContext = Pick<Context, 'apple' | 'clock' | 'logger' | 'settings'>;

/** Returns null when the exchange fails, because the identity token alone authenticates the user. */
export async function fetchEncryptedRefreshToken(
  context: RefreshTokenContext,
  client: AppleIdClient,
  authorizationCode: string,
): Promise<string | null> {
  try {
    const refreshToken = await client.fetchRefreshToken(authorizationCode);
    return await encryptClaims(context, 'apple-refresh-token', { refreshToken });
  } catch (error) {
    context.logger.warn({ err: error }, "Exchanging Apple's authorization code failed");
    return null;
  }
}

/** Returns whether Apple accepted the revocation. */
export async function revokeAppleAccess(
  context: RefreshTokenContext,
  { encryptedRefreshToken }: AppleIdentity,
): Promise<boolean> {
  const { apple, clock, logger } = context;
  if (!apple.signIn || encryptedRefreshToken === null) return false;
  try {
    const { refreshToken } = await decryptClaims<{ refreshToken: string }>(
      context,
      'apple-refresh-token',
      encryptedRefreshToken,
    );
    await createAppleIdClient(apple.signIn, clock).revokeRefreshToken(refreshToken);
    return true;
  } catch (error) {
    logger.warn({ err: error }, "Revoking Apple's refresh token failed");
    return false;
  }
}
