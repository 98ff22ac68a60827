import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Glyph } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';
import { spacing } from './theme';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Replaces content that is empty, failed to load or needs a connection. */
export function EmptyState({ glyph, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <IconBadge glyph={glyph} size={60} />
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

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
  },
  badge: { alignSelf: 'center', marginBottom: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
