import type { PlaceItem } from '@restaurant-list/core/place-item';
import { findRelevantRemark } from '@restaurant-list/core/saved-search';
import { Pressable, View } from 'react-native';
import { CheckboxMark } from '../../ui/checkbox-mark';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { Text } from '../../ui/text';
import { commonStyles, createStylesHook, spacing } from '../../ui/theme';
import { describePlace, formatDistance } from '../places/describe-place';
import { SaveEntryButton } from '../sharing/save-entry-button';
import { RatingBadge } from '../visits/rating-stars';

interface PlaceRowProps {
  item: PlaceItem;
  /** Chooses which note or tip the row quotes. */
  query: string;
  footnote: string | undefined;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: (() => void) | undefined;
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
  const remark = findRelevantRemark(place, query);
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
          <Text variant="subhead" color="secondaryText" numberOfLines={1}>
            {describePlace(place)}
          </Text>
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
          {distanceMeters !== undefined && (
            <Text variant="footnote" color="secondaryText">
              {formatDistance(distanceMeters)}
            </Text>
          )}
        </View>
        {isSelecting && <CheckboxMark isChecked={isSelected} />}
      </Pressable>
      {!isSaved && !isSelecting && <SaveEntryButton entry={{ placeRef: place }} />}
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
