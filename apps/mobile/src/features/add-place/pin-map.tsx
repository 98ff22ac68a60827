import type { Coordinates } from '@restaurant-list/core/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { radii, useColors } from '../../ui/theme';
import { STREET_ZOOM, type Camera, type CameraTarget } from '../map/camera';
import { LocateButton } from '../map/locate-button';
import { MapView } from '../map/map-view';

const PIN_SIZE = 48;
const MIN_PIN_ZOOM = 10;

interface PinMapProps {
  initialPosition: Coordinates | undefined;
  /** Receives undefined while the map is zoomed out too far to locate a restaurant. */
  onChange: (position: Coordinates | undefined) => void;
}

/** A map that the user moves under a fixed pin. */
export function PinMap({ initialPosition, onChange }: PinMapProps) {
  const colors = useColors();
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>(
    initialPosition ? [initialPosition] : [],
  );

  function handleCameraChange({ lat, lng, zoom }: Camera, isUserGesture: boolean) {
    if (isUserGesture) Keyboard.dismiss();
    onChange(zoom >= MIN_PIN_ZOOM ? { lat, lng } : undefined);
  }

  return (
    <View style={styles.frame}>
      <MapView
        cameraTarget={cameraTarget}
        footer={
          <LocateButton
            onLocate={(location) => setCameraTarget({ ...location, zoom: STREET_ZOOM })}
          />
        }
        onCameraChange={handleCameraChange}
      />
      <View aria-hidden style={styles.pin}>
        <MapPin size={PIN_SIZE} color={colors.surface} fill={colors.tint} strokeWidth={1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.control },
  // The glyph's tip is at 22/24 of its height.
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginTop: (-PIN_SIZE * 22) / 24,
    pointerEvents: 'none',
  },
});
