import { Stack } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles, spacing } from './theme';

interface ScreenProps {
  title: string;
  /** Buttons at the trailing edge of the header. */
  headerActions?: ReactNode;
  /** Stays visible under the content and above the keyboard. It holds the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen on the navigation stack, under the platform's header. */
export function Screen({ title, headerActions, footer, children }: ScreenProps) {
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const renderHeaderActions = () => <View style={styles.headerActions}>{headerActions}</View>;
  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      <Stack.Screen
        options={{ title, headerRight: headerActions ? renderHeaderActions : undefined }}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerActions: { flexDirection: 'row', alignItems: 'center' },
  footer: {
    ...commonStyles.contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
