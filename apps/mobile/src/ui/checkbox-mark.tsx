import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon';
import { createStylesHook, radii } from './theme';

/** The visual state of a checkbox. Its parent handles presses and accessibility. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon glyph={Check} color="onTint" size={16} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  checked: { borderColor: colors.tint, backgroundColor: colors.tint },
}));
