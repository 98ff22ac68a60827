import type { Edit } from '@restaurant-list/core/edit';
import { MAX_MUTATIONS_PER_SYNC, type Mutation } from '@restaurant-list/core/sync';
import { MINUTE_MS, SECOND_MS } from '@restaurant-list/core/time';
import { getSortedKeys, readJson, type KeyValueStore } from './key-value-store';
import type { TypedText } from './refused-texts';

export const UNDO_DURATION_MS = 8 * SECOND_MS;
export const MAX_FAILURE_COUNT = 5;
export const DEFERRAL_DURATION_MS = 10 * MINUTE_MS;

const KEY_PREFIX = 'outbox/';
const SEQUENCE_DIGIT_COUNT = 12;
/** In characters of JSON. Small enough to upload over a slow connection before the timeout. */
const TARGET_BATCH_LENGTH = 200_000;

/** Stored as JSON across app updates, so a change to this shape needs a migration. */
export interface QueuedMutation extends Mutation {
  edit: Edit;
  /** Each mutation has its own key, so two tabs never overwrite each other. Keys sort by age. */
  storageKey: string;
  isUndoable: boolean;
  typedText: TypedText | undefined;
}

export interface Outbox {
  /** Returns the mutations of every tab, oldest first. */
  load(): QueuedMutation[];
  append(mutation: Omit<QueuedMutation, 'storageKey'>): QueuedMutation;
  remove(mutation: QueuedMutation): void;
  /** Returns the newest mutation while it waits for a possible undo. */
  findHeld(): QueuedMutation | undefined;
  /** Ends the wait of the held mutation, if any. */
  releaseHeld(): void;
  /** Returns the oldest mutations that may be sent now. */
  getBatch(): QueuedMutation[];
  /** Counts a server fault. A mutation that keeps failing is deferred, so later ones can pass. */
  recordFailure(mutationId: string): void;
}

export function createOutbox(store: KeyValueStore, getTimeMs: () => number): Outbox {
  const failuresById = new Map<string, { count: number; latestTimeMs: number }>();

  function load(): QueuedMutation[] {
    return getSortedKeys(store, KEY_PREFIX).flatMap(
      (key) => readJson<QueuedMutation>(store, key) ?? [],
    );
  }

  function save(mutation: QueuedMutation): void {
    store.set(mutation.storageKey, JSON.stringify(mutation));
  }

  function isHeld({ isUndoable, createdAt }: QueuedMutation): boolean {
    // The clock may have been set back since.
    return isUndoable && Math.abs(getTimeMs() - Date.parse(createdAt)) < UNDO_DURATION_MS;
  }

  function isDeferred({ id }: QueuedMutation): boolean {
    const { count = 0, latestTimeMs = 0 } = failuresById.get(id) ?? {};
    return count >= MAX_FAILURE_COUNT && getTimeMs() - latestTimeMs < DEFERRAL_DURATION_MS;
  }

  function findHeld(): QueuedMutation | undefined {
    const newestKey = getSortedKeys(store, KEY_PREFIX).at(-1);
    const newest = newestKey && readJson<QueuedMutation>(store, newestKey);
    return newest && isHeld(newest) ? newest : undefined;
  }

  function releaseHeld(): void {
    const mutation = findHeld();
    if (mutation) save({ ...mutation, isUndoable: false });
  }

  return {
    load,
    findHeld,
    releaseHeld,

    append(fields) {
      releaseHeld();
      const newestSequence = Number(getSortedKeys(store, KEY_PREFIX).at(-1)?.split('/')[1] ?? 0);
      const sequence = String(newestSequence + 1).padStart(SEQUENCE_DIGIT_COUNT, '0');
      const mutation = { ...fields, storageKey: `${KEY_PREFIX}${sequence}/${fields.id}` };
      save(mutation);
      return mutation;
    },

    remove({ id, storageKey }) {
      store.remove(storageKey);
      failuresById.delete(id);
    },

    getBatch() {
      const batch: QueuedMutation[] = [];
      let batchLength = 0;
      for (const mutation of load()) {
        const isFull = batch.length === MAX_MUTATIONS_PER_SYNC || batchLength > TARGET_BATCH_LENGTH;
        if (isFull || isHeld(mutation)) break;
        if (isDeferred(mutation)) continue;
        batch.push(mutation);
        batchLength += JSON.stringify(mutation.edit).length;
      }
      return batch;
    },

    recordFailure(mutationId) {
      const count = (failuresById.get(mutationId)?.count ?? 0) + 1;
      failuresById.set(mutationId, { count, latestTimeMs: getTimeMs() });
    },
  };
}
