import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ActionRow } from '../../ui/action-row';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { useAddableEntries } from './use-addable-entries';

/** Opens Add Place, first offering the user's saved places if any is not in the list yet. */
export function AddPlacesButton({ listId }: { listId: string }) {
  const hasAddablePlaces = useAddableEntries(listId).length > 0;
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  function openSource(pathname: '/add' | '/add-saved') {
    setIsChoosingSource(false);
    router.push({ pathname, params: { listId } });
  }

  return (
    <>
      <Button
        label="Add places"
        glyph={Plus}
        onPress={() => (hasAddablePlaces ? setIsChoosingSource(true) : openSource('/add'))}
      />
      {isChoosingSource && (
        <Sheet title="Add places" onClose={() => setIsChoosingSource(false)}>
          <Section>
            <ActionRow title="Find a new place" glyph={Search} onPress={() => openSource('/add')} />
            <ActionRow
              title="Choose from my places"
              glyph={Bookmark}
              onPress={() => openSource('/add-saved')}
            />
          </Section>
        </Sheet>
      )}
    </>
  );
}
