import { z } from 'zod';

export const accountDeletionSchema = z.object({
  /** True when Apple's token could not be revoked, so the user must remove the app's access. */
  hasRemainingAppleAccess: z.boolean(),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
