import type { YearReview } from '@restaurant-list/core/year-review';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useLazyModule } from '../../data/use-lazy-module';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

/** No other screen uses Reanimated or Gesture Handler, which are a megabyte of script. */
export function LazyReviewCarousel({ review }: { review: YearReview }) {
  const query = useLazyModule('review-carousel', () => import('./review-carousel'));
  if (query.data) return <query.data.ReviewCarousel review={review} />;
  if (!query.isError) return null;

  return (
    <EmptyState glyph={CloudOff} title="Couldn't open your review" message="Check your connection.">
      <Button label="Try again" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
