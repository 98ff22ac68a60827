import { StyleSheet, View } from 'react-native';
import { Spinner } from './spinner';
import { spacing } from './theme';

/** Fills the space of content that is still loading. */
export function LoadingState() {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
