import { ApiError } from '@restaurant-list/core/api-error';
import { IMPORT_CAP_CODE, IMPORT_CAP_MESSAGE } from '@restaurant-list/core/import-job';
import { canStartMagicImport, getCurrentImportCounter } from '@restaurant-list/core/plan';
import type { User } from '@restaurant-list/core/user';
import { getUser } from '../account/users';
import type { ScopeTransaction } from '../sync/scope-transaction';

export function assertBelowImportCap(user: User, now: Date, timeZone: string): void {
  const { importsUsed } = getCurrentImportCounter(user, now, timeZone);
  if (!canStartMagicImport(user.plan, importsUsed)) {
    throw new ApiError(402, IMPORT_CAP_CODE, IMPORT_CAP_MESSAGE);
  }
}

/** Checks the cap again under the user's lock, because parallel imports all pass the first check. */
export async function countMagicImport(
  transaction: ScopeTransaction,
  timeZone: string,
): Promise<void> {
  const { database, userId, now } = transaction;
  const user = await getUser(database, userId, now);
  assertBelowImportCap(user, now, timeZone);

  const { importMonth, importsUsed } = getCurrentImportCounter(user, now, timeZone);
  await database
    .updateTable('users')
    .set({ importMonth, importsUsed: importsUsed + 1 })
    .where('id', '=', userId)
    .execute();
  transaction.incrementUserVersion();
}
