import { INVALID_LINK_MESSAGES, type LinkKind } from '@restaurant-list/core/sharing';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import type { ScopeTransaction } from '../sync/scope-transaction';

export const TOKEN_COLUMNS = { share: 'shareToken', invite: 'inviteToken' } as const;

/** Returns the id of the list that `token` opens. A revoked and an unknown token throw one 404. */
export async function requireLinkedListId(
  database: Database,
  kind: LinkKind,
  token: string,
): Promise<string> {
  const list = await database
    .selectFrom('lists')
    .select('id')
    .where(TOKEN_COLUMNS[kind], '=', token)
    .executeTakeFirstOrThrow(() => new NotFoundError(INVALID_LINK_MESSAGES[kind]));
  return list.id;
}

/** Locks the list that `token` opens and returns its id. */
export async function lockLinkedList(
  transaction: ScopeTransaction,
  kind: LinkKind,
  token: string,
): Promise<string> {
  await transaction.lockLists([await requireLinkedListId(transaction.database, kind, token)]);
  // The owner may have revoked `token` while this transaction waited for the lock.
  return requireLinkedListId(transaction.database, kind, token);
}
