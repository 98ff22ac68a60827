import type { Generated } from 'kysely';

export interface AuthTables {
  appleIdentities: {
    /** The identity token's `sub` claim. */
    subject: string;
    userId: string;
    encryptedRefreshToken: string | null;
  };
  usedAppleNonces: {
    nonceHash: string;
    expiresAt: Date;
  };
  authChallenges: {
    email: string;
    codeHash: Buffer;
    attemptCount: number;
    expiresAt: Date;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: Buffer;
    userId: string;
    createdAt: Date;
    lastUsedAt: Date;
  };
}
