import { randomBytes } from 'node:crypto';
import { ApiError } from '@restaurant-list/core/api-error';
import type { LinkKind } from '@restaurant-list/core/sharing';
import { TOKEN_COLUMNS } from '../access/link-access';
import { requireListRole } from '../access/list-access';
import type { ScopeTransaction } from '../sync/scope-transaction';

// 128 bits, which is 22 base64url characters.
const TOKEN_BYTE_COUNT = 16;

export async function findOrCreateToken(
  transaction: ScopeTransaction,
  listId: string,
  kind: LinkKind,
): Promise<string> {
  const { token } = await requireOwnedLink(transaction, listId, kind);
  return token ?? saveNewToken(transaction, listId, kind);
}

/** Revokes the list's link of this `kind`, and returns the token of the new one. */
export async function replaceToken(
  transaction: ScopeTransaction,
  listId: string,
  kind: LinkKind,
): Promise<string> {
  await requireOwnedLink(transaction, listId, kind);
  return saveNewToken(transaction, listId, kind);
}

/** Throws unless the user owns the list and the list can have a link of this `kind`. */
async function requireOwnedLink(transaction: ScopeTransaction, listId: string, kind: LinkKind) {
  await requireListRole(transaction, listId, ['owner']);
  const list = await transaction.database
    .selectFrom('lists')
    .select(['isCollaborative', 'shareToken', 'inviteToken'])
    .where('id', '=', listId)
    .executeTakeFirstOrThrow();
  if (kind === 'invite' && !list.isCollaborative) {
    throw new ApiError(409, 'not_collaborative', 'Only a collaborative list can have members');
  }
  return { token: list[TOKEN_COLUMNS[kind]] };
}

async function saveNewToken(transaction: ScopeTransaction, listId: string, kind: LinkKind) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await transaction.database
    .updateTable('lists')
    .set(TOKEN_COLUMNS[kind], token)
    .where('id', '=', listId)
    .execute();
  transaction.incrementUserVersion();
  return token;
}
