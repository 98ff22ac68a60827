import { z } from 'zod';
import { signInResponseSchema } from './auth';
import { displayNameSchema } from './user';

export const appleCredentialSchema = z.object({
  identityToken: z.string().max(8192),
  /** Exchanged for the refresh token that account deletion revokes. */
  authorizationCode: z.string().max(1024),
  /** The identity token's `nonce` claim is the SHA-256 of this value, in hex. */
  nonce: z.string().max(256),
  /** Apple supplies a name on the first authorization only. */
  displayName: displayNameSchema.optional(),
});
export type AppleCredential = z.infer<typeof appleCredentialSchema>;

/** `email` already has an account. Joining it takes `joinToken` and the code just sent there. */
export const appleJoinChallengeSchema = z.object({ email: z.string(), joinToken: z.string() });
export type AppleJoinChallenge = z.infer<typeof appleJoinChallengeSchema>;

export const appleSignInResponseSchema = z.union([signInResponseSchema, appleJoinChallengeSchema]);
