import type { PlaceRef } from '@restaurant-list/core/place';
import { usePlace } from '../../data/collection-hooks';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { Row } from '../../ui/row';
import { describePlace } from '../places/describe-place';
import { openPlace } from '../places/open-place';
import { SaveEntryButton } from '../sharing/save-entry-button';

/** Leads to Place Detail, or offers to save a place that is only on someone else's list. */
export function PlaceSummaryRow({ placeRef }: { placeRef: PlaceRef }) {
  const savedPlace = usePlace(placeRef.providerPlaceId);
  const place = savedPlace ?? placeRef;
  return (
    <Row
      leading={<CuisineIcon cuisine={place.cuisine} size={48} />}
      title={place.name}
      subtitle={describePlace(place)}
      trailing={!savedPlace && <SaveEntryButton entry={{ placeRef }} />}
      hasChevron={savedPlace !== undefined}
      onPress={savedPlace && (() => openPlace(savedPlace.providerPlaceId))}
    />
  );
}
