import type { Coordinates } from '@restaurant-list/core/geo';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { useLocation } from '../location/use-location';

export function LocateButton({ onLocate }: { onLocate: (location: Coordinates) => void }) {
  const { requestLocation } = useLocation();

  async function locateUser() {
    const location = await requestLocation();
    if (location) onLocate(location);
  }

  return (
    <View style={styles.trailing}>
      <IconButton
        isFloating
        label="Show my location"
        glyph={Navigation}
        onPress={() => void locateUser()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ trailing: { marginLeft: 'auto' } });
