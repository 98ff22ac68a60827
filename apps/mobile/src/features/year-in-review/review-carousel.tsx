import type { YearReview } from '@restaurant-list/core/year-review';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { IconButton } from '../../ui/icon-button';
import { createStylesHook, radii, spacing } from '../../ui/theme';
import { REVIEW_CARDS } from './review-cards';

// The default turns the page on release velocity, which a mouse drag often lacks.
const SNAP_PROPS = Platform.select({ web: { snapMode: 'nearest', snapMomentum: 0 } as const });

/** Leaves vertical drags to the card, which scrolls at large text sizes. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-10, 10]);
}

export function ReviewCarousel({ review }: { review: YearReview }) {
  const styles = useStyles();
  const carouselRef = useRef<CarouselRef>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  function showCard(index: number) {
    if (index < 0 || index >= REVIEW_CARDS.length) return;
    setActiveIndex(index);
    carouselRef.current?.scrollTo({ index });
  }

  return (
    <GestureHandlerRootView style={styles.container}>
      <Carousel
        ref={carouselRef}
        data={REVIEW_CARDS}
        loop={false}
        style={styles.carousel}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setActiveIndex}
        renderItem={({ item: Card, index }) => (
          <View aria-hidden={index !== activeIndex} style={styles.page}>
            <Card {...review} />
          </View>
        )}
        {...SNAP_PROPS}
      />
      <View style={styles.pagination}>
        <IconButton
          label="Previous card"
          glyph={ChevronLeft}
          onPress={() => showCard(activeIndex - 1)}
        />
        <View
          accessible
          role="img"
          aria-label={`Card ${activeIndex + 1} of ${REVIEW_CARDS.length}`}
          style={styles.dots}
        >
          {REVIEW_CARDS.map((_, index) => (
            <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
          ))}
        </View>
        <IconButton
          label="Next card"
          glyph={ChevronRight}
          onPress={() => showCard(activeIndex + 1)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 440, maxHeight: 760 },
  carousel: { flex: 1 },
  page: { flex: 1, paddingHorizontal: spacing.lg },
  pagination: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  dots: { flexDirection: 'row', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.separator },
  activeDot: { width: 24, backgroundColor: colors.tint },
}));
