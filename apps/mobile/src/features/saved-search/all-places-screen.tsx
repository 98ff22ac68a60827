import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { CollectionEmptyState } from '../places/collection-empty-state';
import { PlaceBrowser } from './place-browser';
import { SelectableScreen } from './selectable-screen';
import { usePlaceBrowser } from './use-place-browser';
import { useSavedEntries } from './use-saved-entries';

export function AllPlacesScreen({ autoFocusSearch }: { autoFocusSearch: boolean }) {
  const browser = usePlaceBrowser(useSavedEntries());
  const openAddPlace = () => router.push('/add');
  return (
    <SelectableScreen
      browser={browser}
      title="All places"
      headerActions={<IconButton label="Add place" glyph={Plus} onPress={openAddPlace} />}
    >
      <PlaceBrowser
        browser={browser}
        isSelectable
        autoFocusSearch={autoFocusSearch}
        noMatchesAction={
          <Button
            label="Search all restaurants"
            onPress={() => router.push({ pathname: '/add', params: { query: browser.query } })}
          />
        }
        emptyState={
          <CollectionEmptyState
            glyph={Bookmark}
            title="No places yet"
            message="Everything you save appears here, in a list or not."
          >
            <Button label="Find a place" onPress={openAddPlace} />
            <Button label="Import" variant="secondary" onPress={() => router.push('/import')} />
          </CollectionEmptyState>
        }
      />
    </SelectableScreen>
  );
}
