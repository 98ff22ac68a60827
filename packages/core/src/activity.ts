import { z } from 'zod';
import { listHeaderSchema } from './list';
import { placeRefSchema } from './place';
import { timestampSchema } from './time';

export const MAX_UNREAD_COUNT = 99;

/** The entries that one edit or one import added to a list. */
const activityItemSchema = z.object({
  id: z.uuid(),
  list: listHeaderSchema.pick({ id: true, name: true, emoji: true }),
  /** Null when the viewer may not know the author, or the author deleted their account. */
  authorName: z.string().nullable(),
  isByViewer: z.boolean(),
  addedAt: timestampSchema,
  entryCount: z.int(),
  /** The first few of the `entryCount` places. */
  places: z.tuple([placeRefSchema], placeRefSchema),
  isUnread: z.boolean(),
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

/** The sort key of the last item of a page. */
export const activityCursorSchema = activityItemSchema.pick({ addedAt: true, id: true });
export type ActivityCursor = z.infer<typeof activityCursorSchema>;

export const activityPageSchema = z.object({
  items: z.array(activityItemSchema),
  nextCursor: activityCursorSchema.nullable(),
  /** Counts the items of all pages, up to MAX_UNREAD_COUNT. */
  unreadCount: z.int(),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;
