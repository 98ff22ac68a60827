import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { commonStyles, createStylesHook, radii } from '../../ui/theme';

export function FloatingCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ScrollView alwaysBounceVertical={false} style={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    ...commonStyles.floating,
    flexShrink: 1,
    maxHeight: 380,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { borderRadius: radii.sheet },
}));
