import { StyleSheet, View } from 'react-native';
import { createStylesHook, spacing } from './theme';

export function Separator() {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { paddingLeft: spacing.lg, backgroundColor: colors.surface },
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
}));
