import { z } from 'zod';
import { placeRefSchema } from './place';
import { textSchema } from './text';
import { timestampSchema } from './time';

export const MAX_LIST_NAME_LENGTH = 60;
export const DEFAULT_LIST_EMOJI = '🍽️';

export const listNameSchema = textSchema
  .trim()
  .min(1, 'Give the list a name')
  .max(MAX_LIST_NAME_LENGTH, `Use at most ${MAX_LIST_NAME_LENGTH} characters`);

export const listEmojiSchema = textSchema.trim().min(1, 'Choose an emoji').max(16);

/** The fields of a List that every viewer may read. */
export const listHeaderSchema = z.object({
  id: z.uuid(),
  name: listNameSchema,
  emoji: listEmojiSchema,
  isCollaborative: z.boolean(),
  ownerName: z.string(),
  followerCount: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ListHeader = z.infer<typeof listHeaderSchema>;

const memberSchema = z.object({ id: z.uuid(), displayName: z.string() });
export type Member = z.infer<typeof memberSchema>;

const editableListSchema = listHeaderSchema.extend({
  ownerId: z.uuid(),
  /** Excludes the owner. */
  members: z.array(memberSchema),
});

/** A List as one viewer sees it. Each role names its fields, so none leaks to a lesser role. */
export const listSchema = z.discriminatedUnion('role', [
  editableListSchema.extend({
    role: z.literal('owner'),
    shareToken: z.string().nullable(),
    inviteToken: z.string().nullable(),
  }),
  editableListSchema.extend({ role: z.literal('member') }),
  listHeaderSchema.extend({ role: z.literal('follower') }),
]);
export type List = z.infer<typeof listSchema>;
export type ListRole = List['role'];

export const listEntrySchema = z.object({
  listId: z.uuid(),
  placeRef: placeRefSchema,
  /** Null for followers, and after the author deletes their account. */
  addedBy: z.uuid().nullable(),
  addedAt: timestampSchema,
});
export type ListEntry = z.infer<typeof listEntrySchema>;

/** The owner may remove any entry, and a member only those that they added. */
export function canRemoveEntry(
  role: ListRole,
  userId: string,
  { addedBy }: Pick<ListEntry, 'addedBy'>,
): boolean {
  return role === 'owner' || (role === 'member' && addedBy === userId);
}
