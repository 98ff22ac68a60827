import { ApiError } from '@restaurant-list/core/api-error';
import { editSchema } from '@restaurant-list/core/edit';
import type { Mutation, Outcome } from '@restaurant-list/core/sync';
import { clamp } from 'es-toolkit';
import { UnauthenticatedError } from '../http/errors';
import type { Context } from '../services';
import { applyEdit } from './apply-edit';
import { runScopeTransaction, type ScopeTransaction } from './scope-transaction';
import type { CollectionTables } from './tables';

export type PushContext = Pick<Context, 'database' | 'clock' | 'logger'>;
type Receipt = Pick<CollectionTables['mutationReceipts'], 'mutationId' | 'refusal'>;

/** Applies `mutations` in order, each in its own transaction, and stops at a server fault. */
export async function pushMutations(
  context: PushContext,
  userId: string,
  mutations: Mutation[],
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const mutation of mutations) {
    try {
      outcomes.push(toOutcome(await processMutation(context, userId, mutation)));
    } catch (error) {
      if (error instanceof UnauthenticatedError) throw error;
      context.logger.error({ err: error, mutationId: mutation.id }, 'Mutation failed');
      outcomes.push({ mutationId: mutation.id, status: 'failed' });
      break;
    }
  }
  return outcomes;
}

/** The receipt commits together with the edit, so a repeated mutation gets its first outcome. */
async function processMutation(
  context: PushContext,
  userId: string,
  mutation: Mutation,
): Promise<Receipt> {
  const mutationId = mutation.id;
  try {
    return await runScopeTransaction(context, userId, async (transaction) => {
      const receipt = await findReceipt(transaction, mutationId);
      if (receipt) return receipt;
      await applyMutation(transaction, mutation);
      return insertReceipt(transaction, { mutationId, refusal: null });
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The refusal rolled its transaction back, so its receipt takes a new one.
    const refusal = { code: error.code, message: error.message };
    return runScopeTransaction(context, userId, async (transaction) => {
      const receipt = await findReceipt(transaction, mutationId);
      return receipt ?? insertReceipt(transaction, { mutationId, refusal });
    });
  }
}

async function applyMutation(transaction: ScopeTransaction, mutation: Mutation): Promise<void> {
  const { data: edit } = editSchema.safeParse(mutation.edit);
  if (!edit) throw new ApiError(400, 'invalid_edit', "This change isn't valid");
  // A device's clock may be ahead.
  const createdAtMs = clamp(Date.parse(mutation.createdAt), 0, transaction.now.getTime());
  await applyEdit(transaction, edit, new Date(createdAtMs).toISOString());
}

function findReceipt(
  { database, userId }: ScopeTransaction,
  mutationId: string,
): Promise<Receipt | undefined> {
  return database
    .selectFrom('mutationReceipts')
    .select(['mutationId', 'refusal'])
    .where('userId', '=', userId)
    .where('mutationId', '=', mutationId)
    .executeTakeFirst();
}

async function insertReceipt(
  { database, userId }: ScopeTransaction,
  receipt: Receipt,
): Promise<Receipt> {
  await database
    .insertInto('mutationReceipts')
    .values({ userId, ...receipt })
    .execute();
  return receipt;
}

function toOutcome({ mutationId, refusal }: Receipt): Outcome {
  return refusal
    ? { mutationId, status: 'refused', ...refusal }
    : { mutationId, status: 'applied' };
}
