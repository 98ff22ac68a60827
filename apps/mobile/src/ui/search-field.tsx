import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing, typography, useColors } from './theme';

interface SearchFieldProps extends TextInputProps {
  /** The placeholder and the screen-reader label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.tint}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} color="secondaryText" />
      </View>
      {inputProps.value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            label="Clear search"
            glyph={CircleX}
            color="secondaryText"
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MIN_TOUCH_SIZE,
    borderRadius: radii.control,
    outlineColor: colors.tint,
    backgroundColor: colors.fill,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
