import ListChecks from 'lucide-react-native/icons/list-checks';
import { useSyncEngine } from '../../data/account-provider';
import { useList } from '../../data/collection-hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../navigation/back-button';
import { PlaceBrowser } from '../saved-search/place-browser';
import { usePlaceBrowser } from '../saved-search/use-place-browser';
import { MissingListScreen } from './list-detail-screen';
import { useAddableEntries } from './use-addable-entries';

export function AddSavedPlacesScreen({ listId }: { listId: string }) {
  const { submitEdit } = useSyncEngine();
  const list = useList(listId);
  const browser = usePlaceBrowser(useAddableEntries(listId), { startsSelecting: true });
  const providerPlaceIds = browser.selectedItems?.map(({ place }) => place.providerPlaceId) ?? [];
  if (!list) return <MissingListScreen />;

  function addEntries() {
    submitEdit({ type: 'list.addEntries', listId, providerPlaceIds });
    navigateBack();
  }

  return (
    <Screen
      title={`Add to ${list.name}`}
      footer={
        <Button
          label={`Add ${formatCount(providerPlaceIds.length, 'place')}`}
          isDisabled={providerPlaceIds.length === 0}
          onPress={addEntries}
        />
      }
    >
      <PlaceBrowser
        browser={browser}
        isSelectable
        emptyState={<EmptyState glyph={ListChecks} title="All your places are in this list" />}
      />
    </Screen>
  );
}
