import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function NotFoundScreen() {
  return (
    <EmptyState glyph={Signpost} title="Nothing here" message="The link may be incomplete.">
      <Button label="Go to the map" onPress={() => router.replace('/')} />
    </EmptyState>
  );
}
