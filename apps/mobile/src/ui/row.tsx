import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckboxMark } from './checkbox-mark';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { createStylesHook, spacing, type ColorName } from './theme';

export interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A `checkbox` or `radio` row ends with a mark for `isChecked`. */
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron,
  role = 'button',
  isChecked,
  onPress,
}: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <Text color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="subhead" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon glyph={ChevronRight} color="secondaryText" size={18} />}
      {role === 'checkbox' && <CheckboxMark isChecked={isChecked === true} />}
      {role === 'radio' && isChecked && <Icon glyph={Check} color="tint" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -2,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.fill },
  labels: { flex: 1 },
}));
