import { z } from 'zod';
import { cuisineSchema } from './cuisine';
import { listEmojiSchema, listNameSchema } from './list';
import {
  MAX_TIP_COUNT,
  noteSchema,
  placeDetailsSchema,
  placeSourceSchema,
  providerPlaceIdSchema,
  tipSchema,
} from './place';
import { MAX_CONFLICTING_NOTE_COUNT } from './place-merge';
import { timeZoneSchema } from './time';
import { displayNameSchema } from './user';
import { visitSchema } from './visit';

export const MAX_BULK_EDIT_SIZE = 50_000;

// PostgreSQL returns UUIDs in lowercase, and ids are compared as strings.
const idSchema = z.uuid().toLowerCase();
const providerPlaceId = providerPlaceIdSchema;
const providerPlaceIds = z.array(providerPlaceIdSchema).max(MAX_BULK_EDIT_SIZE);

function defineEdit<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ type: z.literal(type), ...shape });
}

/**
 * Every change that a device can queue. An edit can wait in an outbox across app updates, so the
 * meaning of a `type` never changes: add a new one instead.
 */
export const editSchema = z.discriminatedUnion('type', [
  defineEdit('place.save', {
    details: placeDetailsSchema,
    source: placeSourceSchema,
    note: noteSchema.optional(),
    tips: z.array(tipSchema).max(MAX_TIP_COUNT).optional(),
  }),
  // `previousNote` is the text that the user saw, which reveals a concurrent edit.
  defineEdit('place.setNote', { providerPlaceId, note: noteSchema, previousNote: noteSchema }),
  // `dismissedNotes` are the conflicting notes that the user was offered.
  defineEdit('place.chooseNote', {
    providerPlaceId,
    note: noteSchema,
    previousNote: noteSchema,
    dismissedNotes: z.array(noteSchema).max(MAX_CONFLICTING_NOTE_COUNT),
  }),
  defineEdit('place.setCuisine', { providerPlaceId, cuisine: cuisineSchema }),
  defineEdit('place.setClosed', { providerPlaceId, isClosed: z.boolean() }),
  // `details` has the same `providerPlaceId` for a rename or move, and another for a re-match.
  defineEdit('place.correct', { providerPlaceId, details: placeDetailsSchema }),
  defineEdit('place.delete', { providerPlaceIds }),

  defineEdit('list.create', {
    listId: idSchema,
    name: listNameSchema,
    emoji: listEmojiSchema,
    isCollaborative: z.boolean(),
  }),
  defineEdit('list.update', {
    listId: idSchema,
    name: listNameSchema.optional(),
    emoji: listEmojiSchema.optional(),
  }),
  defineEdit('list.delete', { listId: idSchema }),
  // `providerPlaceIds` are places that the user has saved.
  defineEdit('list.addEntries', { listId: idSchema, providerPlaceIds }),
  defineEdit('list.removeEntries', { listId: idSchema, providerPlaceIds }),
  defineEdit('list.moveEntries', { listId: idSchema, targetListId: idSchema, providerPlaceIds }),

  defineEdit('visit.log', {
    visit: visitSchema.extend({ id: idSchema }),
    timeZone: timeZoneSchema,
  }),
  defineEdit('visit.update', {
    visitId: idSchema,
    changes: visitSchema.pick({ date: true, rating: true, comment: true }).partial(),
    timeZone: timeZoneSchema,
  }),
  defineEdit('visit.delete', { visitId: idSchema }),

  defineEdit('user.setDisplayName', { displayName: displayNameSchema }),
]);
export type Edit = z.infer<typeof editSchema>;
export type EditType = Edit['type'];
export type EditOf<Type extends EditType> = Extract<Edit, { type: Type }>;

export const EDIT_TYPES: EditType[] = editSchema.options.map(({ shape }) => shape.type.value);
