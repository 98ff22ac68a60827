import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { commonStyles, createStylesHook, radii, spacing, type ColorName } from './theme';

interface ActionTileProps {
  label: string;
  glyph: Glyph;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button with its icon above its label. */
export function ActionTile({ label, glyph, color = 'tint', isDisabled, onPress }: ActionTileProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        pressed && commonStyles.pressed,
        isDisabled && commonStyles.disabled,
      ]}
    >
      <Icon glyph={glyph} color={color} />
      <Text variant="footnote" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export function ActionTileGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  label: { fontWeight: '600' },
}));
