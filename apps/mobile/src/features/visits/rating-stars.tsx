import { RATINGS } from '@restaurant-list/core/rating';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { commonStyles, spacing, useColors } from '../../ui/theme';

export function formatRating(rating: number): string {
  return rating.toFixed(1);
}

/** One visit's rating as five small stars. */
export function RatingStars({ rating }: { rating: number }) {
  return (
    <View accessible role="img" aria-label={formatCount(rating, 'star')} style={styles.stars}>
      {RATINGS.map((value) => (
        <RatingStar key={value} size={14} isFilled={value <= rating} />
      ))}
    </View>
  );
}

/** An average rating as one star and a number. */
export function RatingBadge({ rating }: { rating: number }) {
  return (
    <View accessible role="img" aria-label={`Rated ${formatRating(rating)}`} style={styles.badge}>
      <RatingStar size={14} isFilled />
      <Text variant="label">{formatRating(rating)}</Text>
    </View>
  );
}

interface RatingInputProps {
  /** 0 until the user chooses. */
  rating: number;
  onChange: (rating: number) => void;
}

export function RatingInput({ rating, onChange }: RatingInputProps) {
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.stars}>
      {RATINGS.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={formatCount(value, 'star')}
          aria-checked={value === rating}
          onPress={() => onChange(value)}
          style={({ pressed }) => [styles.starButton, pressed && commonStyles.pressed]}
        >
          <RatingStar size={36} isFilled={value <= rating} />
        </Pressable>
      ))}
    </View>
  );
}

function RatingStar({ size, isFilled }: { size: number; isFilled: boolean }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Star
        size={size}
        strokeWidth={1.5}
        color={isFilled ? colors.tint : colors.secondaryText}
        fill={isFilled ? colors.tint : 'none'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  starButton: { padding: spacing.sm },
});
