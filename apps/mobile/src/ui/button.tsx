import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { commonStyles, radii, spacing, useColors, type ColorName } from './theme';

const VARIANTS = {
  primary: { foreground: 'onTint', background: 'tint' },
  secondary: { foreground: 'tint', background: 'tintFill' },
  destructive: { foreground: 'danger', background: 'dangerFill' },
  plain: { foreground: 'tint', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  glyph?: Glyph;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        background && { backgroundColor: colors[background] },
        pressed && commonStyles.pressed,
        isDisabled && commonStyles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        glyph && <Icon glyph={glyph} color={foreground} />
      )}
      <Text variant="headline" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
