import type { Suggestion } from '@restaurant-list/core/suggestions';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { createStylesHook, radii, spacing } from '../../ui/theme';
import { PlaceSummaryRow } from '../map/place-summary-row';
import { openExternalUrl } from '../places/external-links';
import { describeReasons } from './describe-reasons';
import { getDirectionsUrl } from './directions-url';

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }) {
  const styles = useStyles();
  const { place } = suggestion;
  const tipText = place.note || place.tips?.[0]?.text;
  return (
    <View role="group" aria-label={place.name} style={styles.card}>
      <PlaceSummaryRow placeRef={place} />
      <View style={styles.details}>
        <Text variant="label">{describeReasons(suggestion, new Date())}</Text>
        {Boolean(tipText) && (
          <View style={styles.tip}>
            <Text variant="subhead" color="secondaryText" numberOfLines={3}>
              {tipText}
            </Text>
          </View>
        )}
        <Button
          label="Directions"
          glyph={CornerUpRight}
          variant="secondary"
          onPress={() => openExternalUrl(getDirectionsUrl(place))}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.surface },
  details: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  tip: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.tint },
}));
