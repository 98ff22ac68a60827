import { z } from 'zod';

/** The body of every response with a 4xx or 5xx status. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });

/** A refused request. Programs branch on `code`; the app shows `message`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
