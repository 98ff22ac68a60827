import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { createStylesHook, radii, spacing } from './theme';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Stands in for content that is empty, failed to load or needs a connection. */
export function EmptyState({ glyph, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon glyph={glyph} color="tint" size={28} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
  },
  badge: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.tintFill,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
