import type { Cuisine } from '@restaurant-list/core/cuisine';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';

/** The cards look the same in both themes. Each background keeps a contrast of 4.5 with `text`. */
export const CARD_COLORS = {
  text: '#FFFFFF',
  highlight: '#FFD88A',
  bar: '#FFFFFF8C',
  track: '#FFFFFF26',
};

// A headline's font size shrinks with its length, from a count down to a long restaurant name.
const HEADLINE_SIZES = [
  { maxLength: 3, fontSize: 104 },
  { maxLength: 6, fontSize: 56 },
  { maxLength: 10, fontSize: 40 },
  { maxLength: 30, fontSize: 32 },
];
const MIN_HEADLINE_SIZE = 24;
const LARGE_CARD_HEADLINE_SCALE = 1.25;

/** A large card has room for a larger headline, a badge and more chart rows. */
export function useIsLargeCard(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 375 && height >= 800;
}

interface ReviewCardProps {
  year: number;
  backgroundColor: string;
  title: string;
  headline: string;
  caption: string;
  /** Adds the cuisine's badge. */
  cuisine?: Cuisine;
  /** The chart at the bottom of the card. */
  children: ReactNode;
}

export function ReviewCard({
  year,
  backgroundColor,
  title,
  headline,
  caption,
  cuisine,
  children,
}: ReviewCardProps) {
  const isLarge = useIsLargeCard();
  const baseSize =
    HEADLINE_SIZES.find((size) => headline.length <= size.maxLength)?.fontSize ?? MIN_HEADLINE_SIZE;
  const fontSize = isLarge ? baseSize * LARGE_CARD_HEADLINE_SCALE : baseSize;
  return (
    <View role="group" aria-label={title} style={[styles.card, { backgroundColor }]}>
      <View style={styles.ring} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          {isLarge && cuisine && (
            <View style={styles.badge}>
              <CuisineIcon cuisine={cuisine} size={72} />
            </View>
          )}
          <CardText role="heading" variant="headline">
            {title}
          </CardText>
          <CardText
            numberOfLines={3}
            maxFontSizeMultiplier={1.2}
            style={[styles.headline, { fontSize, lineHeight: fontSize * 1.15 }]}
          >
            {headline}
          </CardText>
          <CardText>{caption}</CardText>
        </View>
        {children}
        <CardText variant="footnote">My {year} · Restaurant List</CardText>
      </ScrollView>
    </View>
  );
}

export function CardText({ style, ...props }: ComponentProps<typeof Text>) {
  return <Text style={[styles.text, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet },
  ring: {
    position: 'absolute',
    top: -110,
    right: -130,
    width: 340,
    height: 340,
    borderRadius: radii.round,
    borderWidth: 52,
    borderColor: '#0000001F',
  },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  summary: { flexGrow: 1, gap: spacing.xs },
  badge: { marginBottom: spacing.md },
  headline: { fontWeight: '800', letterSpacing: -0.5 },
  text: { color: CARD_COLORS.text },
});
