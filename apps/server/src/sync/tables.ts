import type { Place, PlaceRef } from '@restaurant-list/core/place';
import type { Visit } from '@restaurant-list/core/visit';
import type { Generated, GeneratedAlways } from 'kysely';

interface Versioned {
  /** The value of the scope's counter at the row's last change. Unique within the scope. */
  version: number;
}

interface ListRelation {
  listId: string;
  userId: string;
  since: Date;
  lastSeenAt: Date;
}

export interface CollectionTables {
  places: Versioned &
    Omit<Place, 'createdAt'> & {
      ownerId: string;
      createdAt: Date;
      pageWeight: GeneratedAlways<number>;
    };
  visits: Versioned & Visit & { userId: string };
  lists: {
    id: string;
    ownerId: string;
    name: string;
    emoji: string;
    isCollaborative: boolean;
    shareToken: string | null;
    inviteToken: string | null;
    followerCount: Generated<number>;
    ownerLastSeenAt: Date | null;
    /** The counter of the list's sync scope. */
    version: Generated<number>;
    createdAt: Date;
    updatedAt: Date;
  };
  listEntries: Versioned &
    PlaceRef & {
      listId: string;
      addedBy: string | null;
      addedAt: Date;
      /** Shared by entries that were added together, which Activity shows as one item. */
      batchId: string;
    };
  listMembers: ListRelation;
  follows: ListRelation;
  userTombstones: Versioned & { userId: string; kind: 'place' | 'visit'; key: string };
  entryTombstones: Versioned & { listId: string; providerPlaceId: string };
  mutationReceipts: {
    userId: string;
    mutationId: string;
    /** Null when the mutation was applied. */
    refusal: { code: string; message: string } | null;
  };
  syncEpoch: { epoch: Generated<string> };
}
