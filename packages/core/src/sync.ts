import { z } from 'zod';
import { apiErrorSchema } from './api-error';
import { listEntrySchema, listSchema } from './list';
import { placeSchema } from './place';
import { timestampSchema } from './time';
import { userSchema } from './user';
import { visitSchema } from './visit';

export const SYNC_PROTOCOL_VERSION = 1;
export const MAX_MUTATIONS_PER_SYNC = 100;
export const MAX_SYNC_REQUEST_BYTES = 8 * 1024 * 1024;

/**
 * How much of one scope a device holds. A scope is a user's places and visits, or a list's entries.
 * Versions are comparable only within one `generation`, which changes after a database restore and
 * with the viewer's role.
 */
export const cursorSchema = z.object({ generation: z.string().max(100), version: z.int().min(0) });
export type Cursor = z.infer<typeof cursorSchema>;

/** One submission of an edit. The server applies each `id` at most once. */
export const mutationSchema = z.object({
  id: z.uuid(),
  /** By the device's clock. */
  createdAt: timestampSchema,
  /** Validated separately, so that an invalid edit cannot block those behind it. */
  edit: z.unknown(),
});
export type Mutation = z.infer<typeof mutationSchema>;

export const syncRequestSchema = z.object({
  protocolVersion: z.int(),
  /** The outbox's owner. Browser tabs share a cookie, so the session may be another user's. */
  userId: z.uuid(),
  mutations: z.array(mutationSchema).max(MAX_MUTATIONS_PER_SYNC),
  userCursor: cursorSchema.optional(),
  listCursors: z.record(z.uuid(), cursorSchema),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ mutationId: z.uuid(), status: z.literal('applied') }),
  z.object({ mutationId: z.uuid(), status: z.literal('refused'), ...apiErrorSchema.shape }),
  // A server fault. The mutation can be retried, and those after it were not attempted.
  z.object({ mutationId: z.uuid(), status: z.literal('failed') }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

const scopeChangesSchema = z.object({
  cursor: cursorSchema,
  /** The changes follow this version. At 0 they replace what the device holds. */
  baseVersion: z.int(),
  /** Deletions apply first, so a key that was deleted and saved again stays. */
  deletedProviderPlaceIds: z.array(z.string()),
});

const userChangesSchema = scopeChangesSchema.extend({
  places: z.array(placeSchema),
  visits: z.array(visitSchema),
  deletedVisitIds: z.array(z.string()),
});
export type UserChanges = z.infer<typeof userChangesSchema>;

const listChangesSchema = scopeChangesSchema.extend({
  listId: z.uuid(),
  entries: z.array(listEntrySchema),
});
export type ListChanges = z.infer<typeof listChangesSchema>;

export const syncResponseSchema = z.object({
  outcomes: z.array(outcomeSchema),
  user: userSchema,
  /** The manifest: every list that the user can see, oldest first. */
  lists: z.array(listSchema),
  /** Null when the device's cursor is current. */
  userChanges: userChangesSchema.nullable(),
  listChanges: z.array(listChangesSchema),
  /** True when the changes fill more than this page. */
  hasMore: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
