import type { Place, PlaceDetails } from '@restaurant-list/core/place';
import { applyPin, resolveCorrection } from '@restaurant-list/core/place-correction';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncEngine } from '../../data/account-provider';
import { usePlace, usePlaces } from '../../data/collection-hooks';
import { Chip } from '../../ui/chip';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { commonStyles, spacing } from '../../ui/theme';
import { showSuccessToast } from '../../ui/toast';
import { PinForm } from '../add-place/pin-form';
import { PlacePicker } from '../add-place/place-picker';
import { MissingPlaceScreen } from './unsaved-place-screen';

export function WrongPlaceScreen({ providerPlaceId }: { providerPlaceId: string }) {
  const place = usePlace(providerPlaceId);
  return place ? <CorrectionScreen place={place} /> : <MissingPlaceScreen />;
}

function CorrectionScreen({ place }: { place: Place }) {
  const { submitEdit } = useSyncEngine();
  const places = usePlaces();
  const [isPinning, setIsPinning] = useState(false);

  function correctPlace(chosenDetails: PlaceDetails) {
    const otherPlaces = places.filter((otherPlace) => otherPlace !== place);
    const details = resolveCorrection(chosenDetails, otherPlaces);
    submitEdit({ type: 'place.correct', providerPlaceId: place.providerPlaceId, details });
    showSuccessToast('Place updated');
    // A re-match changes the id, so the screen underneath needs the new one.
    router.dismissTo({ pathname: '/place', params: { id: details.providerPlaceId } });
  }

  return (
    <Screen title="Wrong place?">
      <View style={styles.introduction}>
        <View role="radiogroup" aria-label="Correction" style={styles.modes}>
          <Chip
            role="radio"
            label="Search again"
            isSelected={!isPinning}
            onPress={() => setIsPinning(false)}
          />
          <Chip
            role="radio"
            label="Rename or move"
            isSelected={isPinning}
            onPress={() => setIsPinning(true)}
          />
        </View>
        <Text variant="subhead" color="secondaryText">
          Your note, tips, visits and lists stay with it.
        </Text>
      </View>
      {isPinning ? (
        <PinForm
          initialName={place.name}
          initialCoordinates={{ lat: place.lat, lng: place.lng }}
          onSubmit={({ neighbourhood }, pin) => correctPlace(applyPin(place, pin, neighbourhood))}
        />
      ) : (
        <PlacePicker initialQuery={place.name} onPick={correctPlace} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    ...commonStyles.contentColumn,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  modes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
