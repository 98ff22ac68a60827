import type { AppleCredential } from '@restaurant-list/core/apple-sign-in';
import { displayNameSchema } from '@restaurant-list/core/user';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export async function requestAppleCredential(): Promise<AppleCredential | null> {
  // Apple receives only the hash, so a leaked identity token is useless without this value.
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error("Apple's credential has no identityToken or no authorizationCode");
    }
    const displayName = displayNameSchema.safeParse(fullName?.givenName).data;
    return { identityToken, authorizationCode, nonce, displayName };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
