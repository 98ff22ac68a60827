import type { PlaceRef } from '@restaurant-list/core/place';
import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { useSaveSharedPlace } from '../sharing/use-save-shared-place';
import { CollectionEmptyState } from './collection-empty-state';
import { PlaceHeader } from './place-header';

/** Place Detail for an entry of a shared list that the user has not saved. */
export function UnsavedPlaceScreen({ placeRef }: { placeRef: PlaceRef }) {
  const saveSharedPlace = useSaveSharedPlace();
  return (
    <Screen
      title="Place"
      footer={<Button label="Save to my places" onPress={() => saveSharedPlace(placeRef)} />}
    >
      <ScrollContent>
        <PlaceHeader place={placeRef} />
        <Text color="secondaryText" align="center">
          Save it to keep your own note and log visits. Only you will see them.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

export function MissingPlaceScreen() {
  return (
    <Screen title="Place">
      <CollectionEmptyState
        glyph={MapPinOff}
        title="This place isn't saved"
        message="It may have been deleted."
      >
        <Button label="See your places" onPress={() => router.dismissTo('/saved')} />
      </CollectionEmptyState>
    </Screen>
  );
}
