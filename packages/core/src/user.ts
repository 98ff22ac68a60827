import { z } from 'zod';
import { textSchema } from './text';
import { timestampSchema } from './time';

export const displayNameSchema = textSchema
  .trim()
  .min(1, 'Enter a name')
  .max(40, 'Use at most 40 characters');

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  /** Empty until the user first shares, follows or joins a list. */
  displayName: z.string(),
  createdAt: timestampSchema,
  plan: z.enum(['free', 'premium']),
  premiumUntil: timestampSchema.nullable(),
  /** The month that `importsUsed` counts, as YYYY-MM. */
  importMonth: z.string(),
  importsUsed: z.int(),
});
export type User = z.infer<typeof userSchema>;
export type Plan = User['plan'];
