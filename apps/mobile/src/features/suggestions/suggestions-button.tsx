import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { commonStyles, radii } from '../../ui/theme';

export function SuggestionsButton() {
  return (
    <Button
      label="Where should we eat?"
      glyph={Utensils}
      style={styles.button}
      onPress={() => router.push('/where-to-eat')}
    />
  );
}

const styles = StyleSheet.create({
  button: { ...commonStyles.floating, flexShrink: 1, borderRadius: radii.round },
});
