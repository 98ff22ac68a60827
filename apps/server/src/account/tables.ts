import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string | null;
    displayName: Generated<string>;
    premiumUntil: Date | null;
    /** What subscriptions alone provide. A later `premiumUntil` is an operator's grant. */
    subscribedUntil: Date | null;
    importMonth: string;
    importsUsed: Generated<number>;
    /** The counter of the user's sync scope. */
    version: Generated<number>;
    createdAt: Date;
  };
}
