import { findRelevantRemark } from '@restaurant-list/core/saved-search';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Quote } from '../../ui/quote';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme';
import { PlaceRow, type PlaceRowProps } from '../saved-search/place-row';
import { getDirectionsUrl, openExternalUrl } from './external-links';

interface PlaceSummaryProps extends Pick<PlaceRowProps, 'item' | 'onPress'> {
  /** Why the place is suggested. */
  reasons?: string;
}

/** What decides a dinner: the place, its note or tip, and directions. */
export function PlaceSummary({ item, reasons, onPress }: PlaceSummaryProps) {
  const { place } = item;
  const remark = findRelevantRemark(place, '');
  return (
    <View role="group" aria-label={place.name}>
      <PlaceRow item={item} onPress={onPress} />
      <View style={styles.details}>
        {reasons !== undefined && (
          <Text variant="subhead" color="secondaryText">
            {reasons}
          </Text>
        )}
        {remark !== undefined && <Quote text={remark} />}
        <Button
          label="Directions"
          glyph={CornerUpRight}
          variant="secondary"
          style={styles.button}
          onPress={() => openExternalUrl(getDirectionsUrl(place))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  button: { minHeight: MIN_TOUCH_SIZE, marginTop: spacing.xs },
});
