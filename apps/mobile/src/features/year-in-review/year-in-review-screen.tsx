import {
  buildYearReview,
  getLatestOpenYear,
  getReviewYears,
} from '@restaurant-list/core/year-review';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Gift from 'lucide-react-native/icons/gift';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePlaces, useVisits } from '../../data/collection-hooks';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/theme';
import { CollectionEmptyState } from '../places/collection-empty-state';
import { getToday } from '../visits/calendar-date';
import { LazyReviewCarousel } from './lazy-review-carousel';

export function YearInReviewScreen() {
  const today = getToday();
  const latestOpenYear = getLatestOpenYear(today);
  const years = getReviewYears(useVisits(), today);
  const [selectedYear, setSelectedYear] = useState(latestOpenYear);
  return (
    <Screen title="Year in Review">
      <View role="radiogroup" aria-label="Year">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.years}
        >
          {years.map((year) => (
            <Chip
              key={year}
              role="radio"
              label={String(year)}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </ScrollView>
      </View>
      {selectedYear <= latestOpenYear ? (
        <OpenYear key={selectedYear} year={selectedYear} />
      ) : (
        <EmptyState
          glyph={Gift}
          title={`Your ${selectedYear} opens on 1\u00a0December`}
          message="Every visit you log until then will be in it."
        />
      )}
    </Screen>
  );
}

function OpenYear({ year }: { year: number }) {
  const places = usePlaces();
  const visits = useVisits();
  const review = useMemo(() => buildYearReview(places, visits, year), [places, visits, year]);
  if (review.visitCount > 0) return <LazyReviewCarousel review={review} />;

  return (
    <CollectionEmptyState
      glyph={CalendarHeart}
      title="Nothing logged for this year yet"
      message={`Log a visit with a date in ${year} and your review appears here.`}
    />
  );
}

const styles = StyleSheet.create({
  years: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
