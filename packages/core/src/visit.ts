import { z } from 'zod';
import { providerPlaceIdSchema } from './place';
import { textSchema } from './text';
import { getCalendarDate } from './time';

const MAX_COMMENT_LENGTH = 500;
const MIN_VISIT_DATE = '1900-01-01';

export const visitSchema = z.object({
  id: z.uuid(),
  providerPlaceId: providerPlaceIdSchema,
  date: z.iso.date('Choose a date').refine((date) => date >= MIN_VISIT_DATE, 'Choose a later date'),
  rating: z.int('Choose a rating').min(1, 'Choose a rating').max(5),
  comment: textSchema.max(MAX_COMMENT_LENGTH, `Use at most ${MAX_COMMENT_LENGTH} characters`),
});
export type Visit = z.infer<typeof visitSchema>;

export const FUTURE_DATE_MESSAGE = "The date can't be in the future";

export function isFutureDate(date: string, now: Date, timeZone: string): boolean {
  return date > getCalendarDate(now, timeZone);
}
