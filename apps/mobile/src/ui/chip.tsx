import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { commonStyles, createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from './theme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Use `button` for a chip that opens a picker. */
  role?: 'checkbox' | 'radio' | 'button';
  leading?: ReactNode;
  trailingGlyph?: Glyph;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  leading,
  trailingGlyph,
}: ChipProps) {
  const styles = useStyles();
  const foreground = isSelected ? 'onTint' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && commonStyles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingGlyph && <Icon glyph={trailingGlyph} color={foreground} size={16} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.tint, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
