import { z } from 'zod';
import { listEntrySchema, listHeaderSchema, type List } from './list';

export type OwnedList = Extract<List, { role: 'owner' }>;
export type EditableList = Exclude<List, { role: 'follower' }>;

/** A share link lets its holder read and follow a list. An invite link lets them join it. */
export const linkKindSchema = z.enum(['share', 'invite']);
export type LinkKind = z.infer<typeof linkKindSchema>;

export const INVALID_LINK_MESSAGES: Record<LinkKind, string> = {
  share: 'This list is no longer shared',
  invite: 'This invite is no longer valid',
};

export const linkSchema = z.object({ token: z.string() });

export const linkRevocationSchema = z.object({ removeFollowers: z.boolean() });
export type LinkRevocation = z.infer<typeof linkRevocationSchema>;

const linkedListSchema = z.object({
  list: listHeaderSchema,
  /** Null for a viewer who only holds the link. */
  role: z.enum(['owner', 'member', 'follower']).nullable(),
});

/** What a share link shows: the same fields that a follower receives. */
export const sharedListSchema = linkedListSchema.extend({ entries: z.array(listEntrySchema) });
export type SharedList = z.infer<typeof sharedListSchema>;

/** What an invite link shows before its holder joins. */
export const inviteSchema = linkedListSchema.extend({ entryCount: z.int() });
export type Invite = z.infer<typeof inviteSchema>;
