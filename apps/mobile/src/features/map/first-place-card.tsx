import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { FloatingCard } from './floating-card';

export function FirstPlaceCard() {
  return (
    <FloatingCard>
      <View style={styles.content}>
        <Text role="heading" variant="title">
          Save your first place
        </Text>
        <Text color="secondaryText">
          Search for a restaurant, or import a post, a screenshot or a Google Maps list.
        </Text>
        <View style={styles.actions}>
          <Button
            label="Add"
            glyph={Plus}
            style={styles.action}
            onPress={() => router.push('/add')}
          />
          <Button
            label="Import"
            glyph={Sparkles}
            variant="secondary"
            style={styles.action}
            onPress={() => router.push('/import')}
          />
        </View>
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
