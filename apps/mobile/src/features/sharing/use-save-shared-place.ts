import type { PlaceDetails, PlaceRef } from '@restaurant-list/core/place';
import { toPlaceDetails, type PlaceSearch } from '@restaurant-list/core/place-search';
import { findSameRestaurant } from '@restaurant-list/core/same-restaurant';
import { useMutation } from '@tanstack/react-query';
import { useSyncEngine } from '../../data/account-provider';
import { usePlaceSearch } from '../../data/app-provider';
import { usePlaces } from '../../data/collection-hooks';
import { showSuccessToast } from '../../ui/toast';

const UNKNOWN_DETAILS = { address: '', type: '', neighbourhood: '', website: '', phone: '' };

/** Returns a function that saves a place from someone's list as the user's own, offline too. */
export function useSaveSharedPlace(): (placeRef: PlaceRef) => void {
  const placeSearch = usePlaceSearch();
  const places = usePlaces();
  const { submitEdit } = useSyncEngine();

  // An entry has no address or type. A failed lookup leaves the saved place without them.
  const { mutate: completeDetails } = useMutation({
    mutationFn: (placeRef: PlaceRef) => findDatasetDetails(placeSearch, placeRef),
    onSuccess(details, placeRef) {
      if (!details) return;
      const { providerPlaceId } = placeRef;
      submitEdit({ type: 'place.correct', providerPlaceId, details: { ...details, ...placeRef } });
    },
  });

  return function saveSharedPlace(placeRef) {
    if (findSameRestaurant(places, placeRef)) {
      return showSuccessToast('Already in your places');
    }
    submitEdit({
      type: 'place.save',
      details: { ...UNKNOWN_DETAILS, ...placeRef },
      source: 'manual',
    });
    showSuccessToast('Saved to your places');
    completeDetails(placeRef);
  };
}

async function findDatasetDetails(
  placeSearch: PlaceSearch,
  { providerPlaceId, name, lat, lng }: PlaceRef,
): Promise<PlaceDetails | undefined> {
  const { results } = await placeSearch.search(name, { lat, lng });
  const result = results.find(({ id }) => id === providerPlaceId);
  return result && toPlaceDetails(result);
}
