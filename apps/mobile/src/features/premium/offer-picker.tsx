import { View } from 'react-native';
import type { Offer } from '../../data/subscriptions';
import { CheckboxMark } from '../../ui/checkbox-mark';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { createStylesHook, radii, spacing } from '../../ui/theme';
import { describePrice, describeSaving, getTermName } from './offer-text';

interface OfferPickerProps {
  offers: Offer[];
  selectedProductId: string;
  onSelect: (productId: string) => void;
}

export function OfferPicker({ offers, selectedProductId, onSelect }: OfferPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Subscription term" style={styles.group}>
      {offers.map((offer) => {
        const isSelected = offer.productId === selectedProductId;
        return (
          <Pressable
            key={offer.productId}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(offer.productId)}
            style={({ pressed }) => [
              styles.offer,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <CheckboxMark isChecked={isSelected} />
            <View style={styles.labels}>
              <View style={styles.titleRow}>
                <Text variant="headline">{getTermName(offer)}</Text>
                <Text variant="label" color="success">
                  {describeSaving(offer, offers)}
                </Text>
              </View>
              <Text>{describePrice(offer)}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: spacing.sm },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.tint },
  pressed: { backgroundColor: colors.fill },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
