import { canRemoveEntry } from '@restaurant-list/core/list';
import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useSyncEngine } from '../../data/account-provider';
import { useEntriesByListId, useLists, useUser } from '../../data/collection-hooks';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { showErrorToast } from '../../ui/toast';
import { ListChoiceSheet } from '../lists/list-choice-sheet';
import { ListEmoji, ListGlyph } from '../lists/list-emoji';

/** The lists that hold a place, and a sheet that changes them. */
export function PlaceListSection({ providerPlaceId }: { providerPlaceId: string }) {
  const { submitEdit } = useSyncEngine();
  const user = useUser();
  const entriesByListId = useEntriesByListId();
  const [isEditing, setIsEditing] = useState(false);
  const findEntry = (listId: string) => entriesByListId.get(listId)?.get(providerPlaceId);
  const lists = useLists().filter((list) => findEntry(list.id));

  function toggleList(listId: string) {
    const providerPlaceIds = [providerPlaceId];
    const list = lists.find(({ id }) => id === listId);
    const entry = findEntry(listId);
    if (!list || !entry) {
      submitEdit({ type: 'list.addEntries', listId, providerPlaceIds });
    } else if (canRemoveEntry(list.role, user.id, entry)) {
      submitEdit({ type: 'list.removeEntries', listId, providerPlaceIds });
    } else {
      showErrorToast('Someone else added it', 'Only they or the owner can remove it.');
    }
  }

  return (
    <>
      <Section title="Lists">
        {lists.map((list) => (
          <Row
            key={list.id}
            title={list.name}
            leading={<ListEmoji emoji={list.emoji} />}
            hasChevron
            onPress={() => router.push(`/list/${list.id}`)}
          />
        ))}
        <Row
          title={lists.length === 0 ? 'Add to a list' : 'Change lists'}
          titleColor="tint"
          leading={<ListGlyph glyph={ListPlus} />}
          onPress={() => setIsEditing(true)}
        />
      </Section>
      {isEditing && (
        <ListChoiceSheet
          title="Lists"
          isListChecked={(listId) => findEntry(listId) !== undefined}
          onChoose={toggleList}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
