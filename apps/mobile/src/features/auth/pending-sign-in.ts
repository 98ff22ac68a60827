import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@restaurant-list/core/auth';
import { MINUTE_MS } from '@restaurant-list/core/time';
import { z } from 'zod';
import { defineDeviceValue } from '../../data/storage';

const codeChallengeSchema = z.object({
  email: z.string(),
  /** Present when the code joins an Apple identity to the email's account. */
  joinToken: z.string().optional(),
});
export type CodeChallenge = z.infer<typeof codeChallengeSchema>;

const pendingSignInSchema = z.object({
  challenge: codeChallengeSchema,
  returnPath: z.string(),
  expiresAtMs: z.number(),
});
type PendingSignIn = z.infer<typeof pendingSignInSchema>;

// Stored, because the system may end the app while the user is reading the email.
const storedPendingSignIn = defineDeviceValue('pendingSignIn', pendingSignInSchema);

export function loadPendingSignIn(): PendingSignIn | undefined {
  const pendingSignIn = storedPendingSignIn.load();
  return pendingSignIn && pendingSignIn.expiresAtMs > Date.now() ? pendingSignIn : undefined;
}

export function savePendingSignIn(challenge: CodeChallenge, returnPath: string): void {
  const expiresAtMs = Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  storedPendingSignIn.save({ challenge, returnPath, expiresAtMs });
}

export function clearPendingSignIn(): void {
  storedPendingSignIn.remove();
}
