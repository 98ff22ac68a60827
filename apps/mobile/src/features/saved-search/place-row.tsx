import type { PlaceItem } from '@restaurant-list/core/place-item';
import { findRelevantRemark } from '@restaurant-list/core/saved-search';
import { View } from 'react-native';
import { CheckboxMark } from '../../ui/checkbox-mark';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { commonStyles, createStylesHook, spacing } from '../../ui/theme';
import { DistanceLabel } from '../location/distance-label';
import { describePlace } from '../places/describe-place';
import { SaveEntryButton } from '../sharing/save-entry-button';
import { RatingBadge } from '../visits/rating-stars';

export interface PlaceRowProps {
  item: Pick<PlaceItem, 'place' | 'isSaved'> &
    Partial<Pick<PlaceItem, 'rating' | 'distanceMeters'>>;
  /** Chooses which note or tip the row quotes. When undefined, the row quotes none. */
  query?: string;
  footnote?: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function PlaceRow({
  item,
  query,
  footnote,
  isSelected,
  onPress,
  onLongPress,
}: PlaceRowProps) {
  const styles = useStyles();
  const { place, isSaved, rating, distanceMeters } = item;
  const description = describePlace(place);
  const remark = query === undefined ? undefined : findRelevantRemark(place, query);
  const isSelecting = isSelected !== undefined;
  return (
    <View style={styles.container}>
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={place.isClosed && commonStyles.disabled}>
          <CuisineIcon cuisine={place.cuisine} />
        </View>
        <View style={styles.labels}>
          <Text variant="headline" numberOfLines={2}>
            {place.name}
          </Text>
          {description !== '' && (
            <Text variant="subhead" color="secondaryText" numberOfLines={1}>
              {description}
            </Text>
          )}
          {remark !== undefined && (
            <Text variant="subhead" numberOfLines={query === '' ? 1 : 2}>
              {remark}
            </Text>
          )}
          {Boolean(footnote) && (
            <Text variant="footnote" color="secondaryText" numberOfLines={1}>
              {footnote}
            </Text>
          )}
        </View>
        <View style={styles.figures}>
          {rating !== undefined && <RatingBadge rating={rating} />}
          {distanceMeters !== undefined && <DistanceLabel distanceMeters={distanceMeters} />}
        </View>
        {isSelecting && <CheckboxMark isChecked={isSelected} />}
      </Pressable>
      {!isSaved && !isSelecting && <SaveEntryButton placeRef={place} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.fill },
  labels: { flex: 1 },
  figures: { alignItems: 'flex-end' },
}));
