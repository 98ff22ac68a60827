import { CUISINE_LABELS, CUISINES, type Cuisine } from '@restaurant-list/core/cuisine';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

interface CuisinePickerProps {
  cuisine: Cuisine;
  onChange: (cuisine: Cuisine) => void;
}

export function CuisinePicker({ cuisine, onChange }: CuisinePickerProps) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText" aria-hidden>
        Cuisine
      </Text>
      <View role="radiogroup" aria-label="Cuisine" style={styles.chips}>
        {CUISINES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={CUISINE_LABELS[option]}
            leading={<CuisineIcon cuisine={option} size={22} />}
            isSelected={option === cuisine}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
