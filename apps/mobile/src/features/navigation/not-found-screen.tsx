import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useColors } from '../../ui/theme';

/** Renders outside any navigator, so it draws its own background. */
export function NotFoundScreen() {
  const colors = useColors();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState glyph={Signpost} title="Nothing here" message="The link may be incomplete.">
        <Button label="Go to the map" onPress={() => router.replace('/')} />
      </EmptyState>
    </View>
  );
}
