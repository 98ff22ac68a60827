import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStyles, spacing } from './theme';

/** A scrolling column of sections or fields with the standard margins. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...commonStyles.contentColumn, flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
});
