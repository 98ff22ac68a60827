import type { Generated } from 'kysely';

export interface AuthTables {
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
