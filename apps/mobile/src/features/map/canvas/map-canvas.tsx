import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type CameraRef,
  type GeoJSONSourceRef,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { spacing } from '../../../ui/theme';
import { MAX_ZOOM, wrapLongitude } from '../camera';
import { MARKER_OUTLINE_LAYER_ID } from './layers';
import { CAMERA_ANIMATION_MS, type MapCanvasProps } from './map-canvas-props';
import { PRESS_TOLERANCE, resolveMapPress } from './map-press';
import { MARKER_IMAGES } from './marker-images';
import { CLUSTER_OPTIONS } from './sources';
import { subscribeToTileErrors } from './tile-errors';

// The default of 22 points also reaches the neighbouring markers.
const HITBOX = {
  top: PRESS_TOLERANCE,
  right: PRESS_TOLERANCE,
  bottom: PRESS_TOLERANCE,
  left: PRESS_TOLERANCE,
};

export function MapCanvas({
  accessibilityLabel,
  baseStyle,
  layers,
  markers,
  highlights,
  camera,
  onCameraChange,
  onPress,
  onTileErrorChange,
}: MapCanvasProps) {
  const cameraRef = useRef<CameraRef>(null);
  const markerSourceRef = useRef<GeoJSONSourceRef>(null);
  // Android reports `userInteraction` for `flyTo` too, so a gesture also requires a touch.
  const wasTouchedRef = useRef(false);
  // Android discards every layer if the style changes before the first style has loaded.
  const [initialStyle] = useState(baseStyle);
  const [isReady, setIsReady] = useState(false);
  // GeoJSONSource would serialize an object on every render.
  const markersJson = useMemo(() => JSON.stringify(markers), [markers]);

  useEffect(() => subscribeToTileErrors(() => onTileErrorChange(true)), [onTileErrorChange]);

  useEffect(() => {
    if (!isReady) return;
    wasTouchedRef.current = false;
    cameraRef.current?.flyTo({
      center: [camera.lng, camera.lat],
      zoom: camera.zoom,
      duration: CAMERA_ANIMATION_MS,
    });
  }, [camera, isReady]);

  return (
    <Map
      accessibilityLabel={accessibilityLabel}
      mapStyle={isReady ? baseStyle : initialStyle}
      logo={false}
      attributionPosition={{ bottom: spacing.xs, left: spacing.sm }}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsReady(true)}
      onTouchStart={() => (wasTouchedRef.current = true)}
      // A move requests new tiles, which report their own errors.
      onRegionWillChange={() => onTileErrorChange(false)}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction } }) =>
        onCameraChange?.(
          { lng: wrapLongitude(center[0]), lat: center[1], zoom },
          userInteraction && wasTouchedRef.current,
        )
      }
      onPress={() => onPress?.({ kind: 'select', providerPlaceIds: [] })}
    >
      <Camera
        ref={cameraRef}
        maxZoom={MAX_ZOOM}
        initialViewState={{ center: [camera.lng, camera.lat], zoom: camera.zoom }}
      />
      <Images images={MARKER_IMAGES} />
      <GeoJSONSource
        id="markers"
        ref={markerSourceRef}
        data={markersJson}
        {...CLUSTER_OPTIONS}
        hitbox={HITBOX}
        onPress={(event) => {
          event.stopPropagation();
          void resolveMapPress(event.nativeEvent.features[0], markerSourceRef.current).then(
            onPress,
          );
        }}
      >
        {layers.markers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {/* After a style change Android adds sources in hash order, so `beforeId` sets the order. */}
      <GeoJSONSource id="highlights" data={highlights}>
        {layers.highlights.map((layer) => (
          <Layer key={layer.id} {...layer} beforeId={MARKER_OUTLINE_LAYER_ID} />
        ))}
      </GeoJSONSource>
      {isReady && layers.labels.length > 0 && (
        <GeoJSONSource id="labels" data={markersJson} {...CLUSTER_OPTIONS}>
          {layers.labels.map((layer) => (
            <Layer key={layer.id} {...layer} beforeId={MARKER_OUTLINE_LAYER_ID} />
          ))}
        </GeoJSONSource>
      )}
    </Map>
  );
}
