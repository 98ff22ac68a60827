import type { PlaceDetails } from '@restaurant-list/core/place';
import { findSameRestaurant } from '@restaurant-list/core/same-restaurant';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useSyncEngine } from '../../data/account-provider';
import { usePlaces } from '../../data/collection-hooks';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { showSuccessToast } from '../../ui/toast';
import { NewPlaceScreen } from './new-place-screen';
import { PlacePicker } from './place-picker';

interface AddPlaceScreenProps {
  listId: string | null;
  initialQuery: string | undefined;
}

export function AddPlaceScreen({ listId, initialQuery }: AddPlaceScreenProps) {
  const { submitEdit } = useSyncEngine();
  const savedPlaces = usePlaces();
  const [newPlace, setNewPlace] = useState<PlaceDetails>();

  function savePlace(details: PlaceDetails) {
    const existingPlace = findSameRestaurant(savedPlaces, details);
    if (existingPlace) {
      openExistingPlace(existingPlace.providerPlaceId);
    } else {
      submitEdit({ type: 'place.save', details, source: 'manual' });
      setNewPlace(details);
    }
  }

  function openExistingPlace(providerPlaceId: string) {
    if (listId)
      submitEdit({ type: 'list.addEntries', listId, providerPlaceIds: [providerPlaceId] });
    showSuccessToast(listId ? 'Added to the list' : 'Already saved');
    router.replace({ pathname: '/place', params: { id: providerPlaceId } });
  }

  if (newPlace) return <NewPlaceScreen place={newPlace} initialListId={listId} />;
  return (
    <Screen title="Add a place">
      <PlacePicker
        initialQuery={initialQuery}
        extraRow={
          <Row
            leading={<Icon glyph={Link} color="tint" />}
            title="Paste a map link"
            subtitle="From Google Maps or Apple Maps"
            hasChevron
            onPress={() => router.replace('/import')}
          />
        }
        onPick={savePlace}
      />
    </Screen>
  );
}
