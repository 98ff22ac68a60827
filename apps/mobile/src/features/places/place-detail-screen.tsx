import type { Place } from '@restaurant-list/core/place';
import { getAverageRating } from '@restaurant-list/core/rating';
import { findSameRestaurant } from '@restaurant-list/core/same-restaurant';
import { sortVisits } from '@restaurant-list/core/sort-order';
import type { Visit } from '@restaurant-list/core/visit';
import { router } from 'expo-router';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntriesByListId, usePlace, usePlaces, useVisits } from '../../data/collection-hooks';
import { ActionRow } from '../../ui/action-row';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useIsScrolledPast } from '../../ui/use-is-scrolled-past';
import { navigateBack } from '../navigation/back-button';
import { RatingBadge } from '../visits/rating-stars';
import { VisitSection } from '../visits/visit-section';
import { VisitSheet } from '../visits/visit-sheet';
import { ConflictingNoteSection } from './conflicting-note-section';
import { DeletePlacesDialog } from './delete-places-dialog';
import { NoteForm } from './note-form';
import { PlaceDetailsSection } from './place-details-section';
import { PlaceHeader } from './place-header';
import { PlaceListSection } from './place-list-section';
import { TipSection } from './tip-section';
import { MissingPlaceScreen, UnsavedPlaceScreen } from './unsaved-place-screen';

/** The scroll offset at which the place's name leaves the screen and moves into the header. */
const NAME_OFFSET = 130;

export function PlaceDetailScreen({ providerPlaceId }: { providerPlaceId: string }) {
  const place = usePlace(providerPlaceId);
  if (!place) return <EntryScreen providerPlaceId={providerPlaceId} />;
  return <SavedPlaceScreen key={providerPlaceId} place={place} />;
}

/** Shows an entry of a shared list, which the user may have saved under another id. */
function EntryScreen({ providerPlaceId }: { providerPlaceId: string }) {
  const places = usePlaces();
  const entry = [...useEntriesByListId().values()]
    .find((entries) => entries.has(providerPlaceId))
    ?.get(providerPlaceId);
  if (!entry) return <MissingPlaceScreen />;

  const place = findSameRestaurant(places, entry.placeRef);
  if (!place) return <UnsavedPlaceScreen placeRef={entry.placeRef} />;
  return <SavedPlaceScreen key={place.providerPlaceId} place={place} />;
}

function SavedPlaceScreen({ place }: { place: Place }) {
  const { providerPlaceId } = place;
  const visits = sortVisits(
    useVisits().filter((visit) => visit.providerPlaceId === providerPlaceId),
  );
  const { isScrolledPast, handleScroll } = useIsScrolledPast(NAME_OFFSET);
  const [openModal, setOpenModal] = useState<'visit' | 'delete'>();
  const closeModal = () => setOpenModal(undefined);

  return (
    <Screen
      title={isScrolledPast ? place.name : 'Place'}
      footer={<Button label="Log visit" onPress={() => setOpenModal('visit')} />}
    >
      <ScrollContent onScroll={handleScroll}>
        <PlaceHeader place={place}>
          <VisitTotals visits={visits} />
        </PlaceHeader>
        <NoteForm place={place} />
        <ConflictingNoteSection place={place} />
        <TipSection tips={place.tips} />
        <VisitSection visits={visits} />
        <PlaceListSection providerPlaceId={providerPlaceId} />
        <PlaceDetailsSection place={place} />
        <Section>
          <ActionRow
            title="Wrong place?"
            glyph={MapPinPen}
            onPress={() =>
              router.push({ pathname: '/wrong-place', params: { id: providerPlaceId } })
            }
          />
          <ActionRow
            title="Delete place"
            glyph={Trash}
            isDestructive
            onPress={() => setOpenModal('delete')}
          />
        </Section>
      </ScrollContent>
      {openModal === 'visit' && (
        <VisitSheet providerPlaceId={providerPlaceId} onClose={closeModal} />
      )}
      {openModal === 'delete' && (
        <DeletePlacesDialog
          providerPlaceIds={[providerPlaceId]}
          onDeleted={navigateBack}
          onCancel={closeModal}
        />
      )}
    </Screen>
  );
}

function VisitTotals({ visits }: { visits: Visit[] }) {
  const averageRating = getAverageRating(visits.map((visit) => visit.rating));
  if (averageRating === undefined) {
    return (
      <Text variant="subhead" color="secondaryText">
        Not visited yet
      </Text>
    );
  }
  return (
    <View style={styles.totals}>
      <RatingBadge rating={averageRating} />
      <Text variant="label" color="success">
        {formatCount(visits.length, 'visit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
