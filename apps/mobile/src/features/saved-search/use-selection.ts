import { useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

/** Holds the selected `providerPlaceId`s. `selectedIds` is undefined outside selection mode. */
export function useSelection(isInitiallyActive: boolean) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | undefined>(
    isInitiallyActive ? new Set() : undefined,
  );
  return {
    selectedIds,
    selectIds: (ids: string[]) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(undefined),
    toggleId: (id: string) =>
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (nextIds.has(id)) nextIds.delete(id);
        else nextIds.add(id);
        return nextIds;
      }),
  };
}
