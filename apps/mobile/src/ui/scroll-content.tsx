import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { commonStyles, spacing } from './theme';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** A scrolling column of sections or fields with the standard margins. */
export function ScrollContent(props: Pick<ScrollViewProps, 'children' | 'onScroll'>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...commonStyles.contentColumn, flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
});
