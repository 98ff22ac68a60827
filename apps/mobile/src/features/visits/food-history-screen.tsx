import { sortVisits } from '@restaurant-list/core/sort-order';
import type { Visit } from '@restaurant-list/core/visit';
import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { usePlace, useVisits } from '../../data/collection-hooks';
import { Button } from '../../ui/button';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { joinDetails } from '../../ui/format';
import { GroupedItem } from '../../ui/grouped-item';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { CollectionEmptyState } from '../places/collection-empty-state';
import { openPlace } from '../places/open-place';
import { formatCalendarDate } from './calendar-date';
import { RatingBadge } from './rating-stars';

const getMonth = (visit: Visit | undefined) => visit?.date.slice(0, 'YYYY-MM'.length);

export function FoodHistoryScreen() {
  const unsortedVisits = useVisits();
  const visits = useMemo(() => sortVisits(unsortedVisits), [unsortedVisits]);
  return (
    <Screen title="Food history">
      {visits.length === 0 ? (
        <CollectionEmptyState
          glyph={Utensils}
          title="No visits yet"
          message="Open a place you've eaten at and tap Log visit."
        >
          <Button label="See your places" onPress={() => router.push('/saved')} />
        </CollectionEmptyState>
      ) : (
        <VirtualList
          data={visits}
          keyExtractor={(visit) => visit.id}
          contentContainerStyle={styles.content}
          renderItem={({ item: visit, index }) => {
            const isFirst = getMonth(visit) !== getMonth(visits[index - 1]);
            const isLast = getMonth(visit) !== getMonth(visits[index + 1]);
            return (
              <GroupedItem
                isFirst={isFirst}
                isLast={isLast}
                heading={isFirst && <MonthHeading date={visit.date} />}
              >
                <VisitRow visit={visit} />
              </GroupedItem>
            );
          }}
        />
      )}
    </Screen>
  );
}

function MonthHeading({ date }: { date: string }) {
  return (
    <Text role="heading" variant="title" style={styles.heading}>
      {formatCalendarDate(date, { month: 'long', year: 'numeric' })}
    </Text>
  );
}

function VisitRow({ visit }: { visit: Visit }) {
  const place = usePlace(visit.providerPlaceId);
  if (!place) return null;

  const date = formatCalendarDate(visit.date, { day: 'numeric', month: 'short' });
  return (
    <Row
      title={place.name}
      subtitle={joinDetails(date, visit.comment)}
      leading={<CuisineIcon cuisine={place.cuisine} />}
      trailing={<RatingBadge rating={visit.rating} />}
      onPress={() => openPlace(place.providerPlaceId)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  heading: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
