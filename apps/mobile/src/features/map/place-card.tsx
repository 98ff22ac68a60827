import { CUISINE_LABELS } from '@restaurant-list/core/cuisine';
import type { PlaceRef } from '@restaurant-list/core/place';
import { router } from 'expo-router';
import { usePlace } from '../../data/collection-hooks';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { joinDetails } from '../../ui/format';
import { Row } from '../../ui/row';
import { FloatingCard } from './floating-card';

/** Shows the selected marker's place, or every place that shares its position. */
export function PlaceCard({ places }: { places: readonly PlaceRef[] }) {
  return (
    <FloatingCard>
      {places.map((place) => (
        <PlaceCardRow key={place.providerPlaceId} placeRef={place} />
      ))}
    </FloatingCard>
  );
}

function PlaceCardRow({ placeRef }: { placeRef: PlaceRef }) {
  const { providerPlaceId, name, cuisine } = placeRef;
  const place = usePlace(providerPlaceId);
  const icon = <CuisineIcon cuisine={cuisine} size={48} />;
  if (!place) return <Row leading={icon} title={name} subtitle={CUISINE_LABELS[cuisine]} />;
  return (
    <Row
      leading={icon}
      title={name}
      subtitle={joinDetails(place.type || CUISINE_LABELS[cuisine], place.address)}
      hasChevron
      onPress={() => router.push({ pathname: '/place', params: { id: providerPlaceId } })}
    />
  );
}
