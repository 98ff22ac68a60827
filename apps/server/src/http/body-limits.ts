import { ApiError } from '@restaurant-list/core/api-error';
import { MAX_BULK_EDIT_SIZE } from '@restaurant-list/core/edit';
import type { Api } from './api';

const MAX_DEPTH = 32;
const MAX_MEMBER_COUNT = MAX_BULK_EDIT_SIZE;

/**
 * Limits the shape of JSON bodies. Zod checks an array's length only after its elements, so a few
 * megabytes of invalid elements would cost it seconds and gigabytes.
 */
export function registerBodyLimits(api: Api): void {
  api.addHook('preValidation', (request, _reply, done) => {
    if (isWithinLimits(request.body, 1)) return done();
    const message = `The body exceeds ${MAX_DEPTH} levels, or ${MAX_MEMBER_COUNT} members in one array or object`;
    done(new ApiError(400, 'invalid_request', message));
  });
}

function isWithinLimits(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  const members: unknown[] = Array.isArray(value) ? value : Object.values(value);
  return (
    depth <= MAX_DEPTH &&
    members.length <= MAX_MEMBER_COUNT &&
    members.every((member) => isWithinLimits(member, depth + 1))
  );
}
