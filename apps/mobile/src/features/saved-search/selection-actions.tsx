import { canRemoveEntry, type List } from '@restaurant-list/core/list';
import type { PlaceItem } from '@restaurant-list/core/place-item';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSyncEngine } from '../../data/account-provider';
import { useUser } from '../../data/collection-hooks';
import { ActionTile, ActionTileGroup } from '../../ui/action-tile';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { ListChoiceSheet } from '../lists/list-choice-sheet';
import { DeletePlacesDialog } from '../places/delete-places-dialog';

interface SelectionActionsProps {
  items: PlaceItem[];
  /** The list that `items` were selected in, if any. */
  list?: List;
  onDone: () => void;
}

const getIds = (items: PlaceItem[]) => items.map(({ place }) => place.providerPlaceId);

/** Each action applies to those of `items` that it is allowed for. */
export function SelectionActions({ items, list, onDone }: SelectionActionsProps) {
  const { submitEdit } = useSyncEngine();
  const user = useUser();
  const [openAction, setOpenAction] = useState<'add' | 'move' | 'delete'>();
  const closeAction = () => setOpenAction(undefined);

  const isRemovable = (item: PlaceItem) => list && canRemoveEntry(list.role, user.id, item);
  const savedItems = items.filter((item) => item.isSaved);
  const savedIds = getIds(savedItems);
  const movableIds = getIds(savedItems.filter(isRemovable));
  const removableIds = getIds(items.filter(isRemovable));

  function addEntries(listId: string) {
    submitEdit({ type: 'list.addEntries', listId, providerPlaceIds: savedIds });
    showSuccessToast(`${formatCount(savedIds.length, 'place')} added`);
    onDone();
  }

  function moveEntries(listId: string, targetListId: string) {
    submitEdit({ type: 'list.moveEntries', listId, targetListId, providerPlaceIds: movableIds });
    showSuccessToast(`${formatCount(movableIds.length, 'place')} moved`);
    onDone();
  }

  function removeEntries(listId: string) {
    submitEdit({ type: 'list.removeEntries', listId, providerPlaceIds: removableIds });
    onDone();
  }

  return (
    <>
      {list && removableIds.length < items.length && (
        <Text variant="footnote" color="secondaryText" align="center">
          You can move or remove only the places you added.
        </Text>
      )}
      <ActionTileGroup>
        <ActionTile
          label="Add to list"
          glyph={ListPlus}
          isDisabled={savedIds.length === 0}
          onPress={() => setOpenAction('add')}
        />
        {list && (
          <>
            <ActionTile
              label="Move"
              glyph={FolderInput}
              isDisabled={movableIds.length === 0}
              onPress={() => setOpenAction('move')}
            />
            <ActionTile
              label="Remove"
              glyph={ListMinus}
              isDisabled={removableIds.length === 0}
              onPress={() => removeEntries(list.id)}
            />
          </>
        )}
        <ActionTile
          label="Delete"
          glyph={Trash}
          color="danger"
          isDisabled={savedIds.length === 0}
          onPress={() => setOpenAction('delete')}
        />
      </ActionTileGroup>
      {openAction === 'add' && (
        <ListChoiceSheet
          title="Add to list"
          excludedListId={list?.id}
          onChoose={addEntries}
          onClose={closeAction}
        />
      )}
      {openAction === 'move' && list && (
        <ListChoiceSheet
          title="Move to list"
          excludedListId={list.id}
          onChoose={(targetListId) => moveEntries(list.id, targetListId)}
          onClose={closeAction}
        />
      )}
      {openAction === 'delete' && (
        <DeletePlacesDialog providerPlaceIds={savedIds} onDeleted={onDone} onCancel={closeAction} />
      )}
    </>
  );
}
