import type { Coordinates } from '@restaurant-list/core/geo';
import type { PlaceRef } from '@restaurant-list/core/place';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/banner';
import { formatCount } from '../../ui/format';
import { commonStyles, createStylesHook, spacing, useColors } from '../../ui/theme';
import { useLocation } from '../location/use-location';
import { resolveCamera, type CameraTarget, type ViewportSize } from './camera';
import { getLayers } from './canvas/layers';
import { MapCanvas } from './canvas/map-canvas';
import type { MapCanvasProps } from './canvas/map-canvas-props';
import { toHighlightCollection, toMarkerCollection } from './canvas/sources';
import { useBaseStyle } from './use-base-style';

const NO_PLACES: PlaceRef[] = [];

export interface MapViewProps extends Pick<MapCanvasProps, 'onCameraChange' | 'onPress'> {
  places?: readonly PlaceRef[];
  cameraTarget: CameraTarget;
  selection?: Coordinates;
  /** Controls over the top of the map. */
  header?: ReactNode;
  /** Controls over the bottom of the map. */
  footer?: ReactNode;
}

export function MapView({
  places = NO_PLACES,
  cameraTarget,
  selection,
  header,
  footer,
  onCameraChange,
  onPress,
}: MapViewProps) {
  const styles = useStyles();
  const colors = useColors();
  const { location: userLocation } = useLocation();
  const { baseStyle, hasStyleError } = useBaseStyle();
  const [hasTileError, setHasTileError] = useState(false);
  // Only the first size is kept, so that opening the keyboard does not move the camera.
  const [viewport, setViewport] = useState<ViewportSize>();

  const camera = useMemo(
    () => viewport && resolveCamera(cameraTarget, viewport),
    [cameraTarget, viewport],
  );
  const layers = useMemo(() => getLayers(baseStyle, colors), [baseStyle, colors]);
  // Handing thousands of markers to MapLibre is slow, so the controls respond first.
  const drawnPlaces = useDeferredValue(places);
  const markers = useMemo(() => toMarkerCollection(drawnPlaces), [drawnPlaces]);
  const highlights = useMemo(
    () => toHighlightCollection({ selection, userLocation }),
    [selection, userLocation],
  );

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => {
        if (!viewport && layout.width > 0 && layout.height > 0) setViewport(layout);
      }}
    >
      {camera && (
        <MapCanvas
          accessibilityLabel={`Map with ${formatCount(drawnPlaces.length, 'place')}`}
          baseStyle={baseStyle}
          layers={layers}
          markers={markers}
          highlights={highlights}
          camera={camera}
          onCameraChange={onCameraChange}
          onPress={onPress}
          onTileErrorChange={setHasTileError}
        />
      )}
      <View style={styles.header}>
        {header}
        {(hasStyleError || hasTileError) && (
          <View style={styles.banner}>
            <Banner glyph={CloudOff} message="Map unavailable" />
          </View>
        )}
      </View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  header: { ...commonStyles.contentColumn, pointerEvents: 'box-none' },
  banner: { alignSelf: 'center', marginTop: spacing.sm },
  // The bottom padding leaves the tile provider's attribution visible.
  footer: {
    ...commonStyles.contentColumn,
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
}));
