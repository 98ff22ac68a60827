import { editSchema, type Edit, type EditType } from '@restaurant-list/core/edit';
import {
  SYNC_PROTOCOL_VERSION,
  type Outcome,
  type SyncRequest,
  type SyncResponse,
} from '@restaurant-list/core/sync';
import type { User } from '@restaurant-list/core/user';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Collection } from './collection';
import type { KeyValueStore } from './key-value-store';
import { createOutbox, type QueuedMutation } from './outbox';
import {
  getTypedText,
  loadRefusedTexts,
  removeRefusedText,
  saveRefusedText,
  type RefusedText,
} from './refused-texts';
import { replayEdit } from './replay-edit';
import { applyResponse } from './replica';
import { createReplicaCache } from './replica-cache';

const UNDOABLE_EDIT_TYPES: EditType[] = [
  'place.delete',
  'list.delete',
  'list.removeEntries',
  'visit.delete',
];

export interface SyncEngineOptions {
  user: User;
  /** Holds what only this device has: the outbox and refused text. */
  accountStore: KeyValueStore;
  /** Holds what can be downloaded again. */
  cacheStore: KeyValueStore;
  sendRequest: (request: SyncRequest) => Promise<SyncResponse>;
  getTimeMs: () => number;
  generateId: () => string;
  /** Gets the first refusal of a batch, which usually caused the others. */
  onRefusal: (reason: string) => void;
}

export interface SyncState {
  /** The replica with `unsentMutations` replayed on top. Rolling an edit back is removing it. */
  collection: Collection;
  unsentMutations: QueuedMutation[];
  undoableMutation: QueuedMutation | undefined;
  refusedTexts: RefusedText[];
  isDownloaded: boolean;
  /** Why the latest sync failed, or undefined when it succeeded. */
  syncError: unknown;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Stores `edit`, then shows it. Throws when `edit` does not match its schema. */
  submitEdit: (edit: Edit) => void;
  undoEdit: () => void;
  /** Lets the next sync send the undoable edit. */
  endUndo: () => void;
  discardRefusedText: (id: string) => void;
  /** Shows the edits that other tabs have queued. */
  reloadOutbox: () => void;
  /** Sends the outbox and pulls until current. Calls must not overlap, across tabs either. */
  sync: () => Promise<void>;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { user, accountStore, cacheStore, sendRequest, getTimeMs, generateId, onRefusal } = options;
  const outbox = createOutbox(accountStore, getTimeMs);
  const cache = createReplicaCache(cacheStore);
  let replica = cache.load(user);
  const store = createStore<SyncState>(() => ({
    ...buildState(outbox.load()),
    syncError: undefined,
  }));

  function buildState(unsentMutations: QueuedMutation[]): Omit<SyncState, 'syncError'> {
    return {
      collection: unsentMutations.reduce<Collection>(replayEdit, replica),
      unsentMutations,
      undoableMutation: outbox.findHeld(),
      refusedTexts: loadRefusedTexts(accountStore),
      isDownloaded: replica.isDownloaded,
    };
  }

  function submitEdit(input: Edit): void {
    const edit = editSchema.parse(input);
    const { collection, unsentMutations } = store.getState();
    const mutation = outbox.append({
      id: generateId(),
      createdAt: new Date(getTimeMs()).toISOString(),
      edit,
      isUndoable: UNDOABLE_EDIT_TYPES.includes(edit.type),
      typedText: getTypedText(collection, edit),
    });
    store.setState({
      collection: replayEdit(collection, mutation),
      unsentMutations: [...unsentMutations, mutation],
      undoableMutation: mutation.isUndoable ? mutation : undefined,
    });
  }

  function reloadOutbox(): void {
    const storedMutations = outbox.load();
    const storedIds = new Set(storedMutations.map((mutation) => mutation.id));
    // Another tab sent these, and the replica lacks their result until this tab's next sync.
    const sentMutations = store
      .getState()
      .unsentMutations.filter(({ id, isUndoable }) => !storedIds.has(id) && !isUndoable);
    store.setState(buildState([...sentMutations, ...storedMutations]));
  }

  async function exchangePage(batch: QueuedMutation[]): Promise<SyncResponse> {
    const response = await sendRequest({
      protocolVersion: SYNC_PROTOCOL_VERSION,
      userId: user.id,
      mutations: batch.map(({ id, createdAt, edit }) => ({ id, createdAt, edit })),
      userCursor: replica.userCursor,
      listCursors: replica.listCursors,
    });
    const previousReplica = replica;
    replica = applyResponse(previousReplica, response);
    cache.save(replica, previousReplica);
    return response;
  }

  function settleBatch(batch: QueuedMutation[], outcomes: Outcome[]): void {
    for (const mutation of batch) {
      const { id, typedText } = mutation;
      const outcome = outcomes.find(({ mutationId }) => mutationId === id);
      if (outcome?.status === 'refused' && typedText) {
        saveRefusedText(accountStore, { id, reason: outcome.message, ...typedText });
      }
      if (outcome?.status === 'failed') outbox.recordFailure(id);
      else if (outcome) outbox.remove(mutation);
    }
    const refusal = outcomes.find((outcome) => outcome.status === 'refused');
    if (refusal) onRefusal(refusal.message);
  }

  async function syncBatch(batch: QueuedMutation[]): Promise<void> {
    let page = await exchangePage(batch);
    const { outcomes } = page;
    while (page.hasMore) {
      reloadOutbox();
      page = await exchangePage([]);
    }
    // Only now is every result in the replica, so the outbox is trimmed last.
    settleBatch(batch, outcomes);
    store.setState({ ...buildState(outbox.load()), syncError: undefined });

    const settledCount = outcomes.filter((outcome) => outcome.status !== 'failed').length;
    if (settledCount < batch.length) {
      throw new Error(`The server settled ${settledCount} of ${batch.length} mutations`);
    }
  }

  return {
    store,
    submitEdit,
    reloadOutbox,

    undoEdit() {
      const mutation = outbox.findHeld();
      if (mutation) outbox.remove(mutation);
      reloadOutbox();
    },

    endUndo() {
      outbox.releaseHeld();
      store.setState({ undoableMutation: undefined });
    },

    discardRefusedText(id) {
      removeRefusedText(accountStore, id);
      store.setState({ refusedTexts: loadRefusedTexts(accountStore) });
    },

    async sync() {
      try {
        do await syncBatch(outbox.getBatch());
        while (outbox.getBatch().length > 0);
      } catch (syncError) {
        store.setState({ syncError });
        throw syncError;
      }
    },
  };
}
