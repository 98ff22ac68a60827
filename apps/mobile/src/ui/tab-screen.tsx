import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { commonStyles, MIN_TOUCH_SIZE, spacing } from './theme';

interface TabScreenProps {
  title: string;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab, with a large title. */
export function TabScreen({ title, headerActions, children }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top + spacing.lg }]}>
      <View style={styles.header}>
        <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        {headerActions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...commonStyles.contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
});
