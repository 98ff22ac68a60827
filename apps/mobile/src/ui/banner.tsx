import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { createStylesHook, radii, spacing } from './theme';

interface BannerProps {
  glyph: Glyph;
  message: string;
  action?: ReactNode;
}

export function Banner({ glyph, message, action }: BannerProps) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.banner}>
      <Icon glyph={glyph} color="tint" size={18} />
      <Text variant="subhead" style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tintFill,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
}));
