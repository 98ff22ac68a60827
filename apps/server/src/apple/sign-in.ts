import assert from 'node:assert';
import type { AppleCredential, AppleJoinChallenge } from '@restaurant-list/core/apple-sign-in';
import { HOUR_MS, SECOND_MS } from '@restaurant-list/core/time';
import type { User } from '@restaurant-list/core/user';
import { createUser, findOrCreateUser, getUser } from '../account/users';
import { createSignInCodes, type SignInCodesContext } from '../auth/sign-in-codes';
import { createAppleIdClient, InvalidAppleCredentialError } from './apple-id-client';
import { consumeNonce, lockIdentity, saveIdentity, type AppleIdentity } from './identities';
import { fetchEncryptedRefreshToken, type RefreshTokenContext } from './refresh-tokens';
import type { AppleSignInOptions } from './services';
import { decryptClaims, encryptClaims } from './token-encryption';

// Longer than a code's lifetime, so that the user can ask for a new code.
const JOIN_TOKEN_LIFETIME_MS = HOUR_MS;

type JoinClaims = AppleIdentity & { email: string };

export type AppleSignInContext = SignInCodesContext & RefreshTokenContext;

export interface AppleSignIn {
  /** Returns a challenge instead of a user when a new identity's email already has an account. */
  authenticateUser(
    credential: AppleCredential,
    clientNetwork: string,
  ): Promise<User | AppleJoinChallenge>;
  joinAccount(joinToken: string, code: string, clientNetwork: string): Promise<User>;
}

export function createAppleSignIn(
  context: AppleSignInContext,
  options: AppleSignInOptions,
): AppleSignIn {
  const { database, clock } = context;
  const client = createAppleIdClient(options, clock);
  const signInCodes = createSignInCodes(context);

  async function createJoinChallenge(claims: JoinClaims, clientNetwork: string) {
    await signInCodes.sendCode(claims.email, clientNetwork);
    const exp = (clock.now().getTime() + JOIN_TOKEN_LIFETIME_MS) / SECOND_MS;
    const joinToken = await encryptClaims(context, 'apple-join-token', { ...claims, exp });
    return { email: claims.email, joinToken };
  }

  async function readJoinToken(joinToken: string): Promise<JoinClaims> {
    try {
      return await decryptClaims(context, 'apple-join-token', joinToken);
    } catch {
      throw new InvalidAppleCredentialError();
    }
  }

  return {
    async authenticateUser(
      { identityToken, nonce, authorizationCode, displayName },
      clientNetwork,
    ) {
      const verifiedIdentity = await client.verifyIdentityToken(identityToken, nonce);
      if (!(await consumeNonce(database, verifiedIdentity, clock.now()))) {
        throw new InvalidAppleCredentialError();
      }
      const { subject, email } = verifiedIdentity;
      const identity = {
        subject,
        encryptedRefreshToken: await fetchEncryptedRefreshToken(context, client, authorizationCode),
      };

      const authenticatedUser = await database.transaction().execute(async (transaction) => {
        const userId = await lockIdentity(transaction, subject);
        const user = userId
          ? await getUser(transaction, userId, clock.now())
          : await createUser(transaction, { email, displayName }, clock.now());
        if (user) await saveIdentity(transaction, user.id, identity);
        return user;
      });
      if (authenticatedUser) return authenticatedUser;

      assert(email !== null, 'A null email cannot conflict with an existing user');
      return createJoinChallenge({ ...identity, email }, clientNetwork);
    },

    async joinAccount(joinToken, code, clientNetwork) {
      const { email, ...identity } = await readJoinToken(joinToken);
      await signInCodes.verifyCode(email, code, clientNetwork);
      const user = await findOrCreateUser(database, email, clock.now());
      await saveIdentity(database, user.id, identity);
      return user;
    },
  };
}
