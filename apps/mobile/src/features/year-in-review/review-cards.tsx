import type { YearReview } from '@restaurant-list/core/year-review';
import { StyleSheet, View } from 'react-native';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { formatCount } from '../../ui/format';
import { spacing } from '../../ui/theme';
import { formatRating } from '../visits/rating-stars';
import { formatMonth, MonthChart } from './month-chart';
import { RankingChart } from './ranking-chart';
import { ReviewCard, useIsLargeCard } from './review-card';

export const REVIEW_CARDS = [
  VisitsCard,
  CuisineCard,
  HighestRatedCard,
  NeighbourhoodCard,
  NewPlacesCard,
];

function VisitsCard({ year, visitCount, visitCountsByMonth, visitedPlaces }: YearReview) {
  const busiestMonthIndex = visitCountsByMonth.indexOf(Math.max(...visitCountsByMonth));
  const busiestMonth = formatMonth(busiestMonthIndex, 'long');
  return (
    <ReviewCard
      year={year}
      backgroundColor="#B93C0B"
      title="Visits"
      headline={visitCount.toLocaleString()}
      caption={`At ${formatCount(visitedPlaces.length, 'place')}. ${busiestMonth} was your hungriest month.`}
    >
      <MonthChart visitCounts={visitCountsByMonth} />
    </ReviewCard>
  );
}

function CuisineCard({ year, visitCount, cuisines }: YearReview) {
  const [topCuisine] = cuisines;
  return (
    <ReviewCard
      year={year}
      backgroundColor="#14473F"
      title="Top cuisine"
      cuisine={topCuisine?.cuisine}
      headline={topCuisine?.label ?? 'A bit of everything'}
      caption={
        topCuisine
          ? `${Math.round((100 * topCuisine.visitCount) / visitCount)}% of your meals out.`
          : 'Set a cuisine on the places you visit to see your favourite.'
      }
    >
      <RankingChart rows={cuisines.map((group) => ({ ...group, value: group.visitCount }))} />
    </ReviewCard>
  );
}

function HighestRatedCard({ year, visitedPlaces }: YearReview) {
  const [highestRated] = visitedPlaces;
  if (!highestRated) return null;

  const rows = visitedPlaces.map(({ place, averageRating }) => ({
    label: place.name,
    cuisine: place.cuisine,
    value: averageRating,
  }));
  return (
    <ReviewCard
      year={year}
      backgroundColor="#6B1B3A"
      title="Highest-rated place"
      cuisine={highestRated.place.cuisine}
      headline={highestRated.place.name}
      caption={`${formatRating(highestRated.averageRating)} stars from ${formatCount(highestRated.visitCount, 'visit')}.`}
    >
      <RankingChart rows={rows} formatValue={formatRating} />
    </ReviewCard>
  );
}

function NeighbourhoodCard({ year, neighbourhoods }: YearReview) {
  const [topNeighbourhood] = neighbourhoods;
  return (
    <ReviewCard
      year={year}
      backgroundColor="#1C3F7A"
      title="Most-visited neighbourhood"
      headline={topNeighbourhood?.label ?? 'Off the beaten track'}
      caption={
        topNeighbourhood
          ? `You ate here ${formatCount(topNeighbourhood.visitCount, 'time')}.`
          : 'None of the places you visited has a known neighbourhood.'
      }
    >
      <RankingChart
        rows={neighbourhoods.map(({ label, visitCount }) => ({ label, value: visitCount }))}
      />
    </ReviewCard>
  );
}

function NewPlacesCard({ year, newPlaces, visitedPlaces }: YearReview) {
  const badgeCount = useIsLargeCard() ? 25 : 8;
  const newPlaceSet = new Set(newPlaces);
  const triedCount = visitedPlaces.filter(({ place }) => newPlaceSet.has(place)).length;
  return (
    <ReviewCard
      year={year}
      backgroundColor="#3D2A66"
      title="New places saved"
      headline={newPlaces.length.toLocaleString()}
      caption={
        newPlaces.length > 0
          ? `You made it to ${triedCount.toLocaleString()} of them.`
          : 'A year for old favourites.'
      }
    >
      <View style={styles.badges}>
        {newPlaces.slice(0, badgeCount).map((place) => (
          <CuisineIcon key={place.providerPlaceId} cuisine={place.cuisine} size={48} />
        ))}
      </View>
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
