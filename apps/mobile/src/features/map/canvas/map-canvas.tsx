import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type CameraRef,
  type GeoJSONSourceRef,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { spacing } from '../../../ui/theme';
import { MAX_ZOOM, wrapLongitude } from '../camera';
import { MARKER_OUTLINE_LAYER_ID } from './layers';
import { CAMERA_ANIMATION_MS, type MapCanvasProps } from './map-canvas-props';
import { resolveMapPress } from './map-press';
import { MARKER_IMAGES } from './marker-images';
import { CLUSTER_OPTIONS } from './sources';
import { subscribeToTileErrors } from './tile-errors';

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
  const [isReady, setIsReady] = useState(false);

  useEffect(() => subscribeToTileErrors(() => onTileErrorChange(true)), [onTileErrorChange]);

  useEffect(() => {
    if (!isReady) return;
    cameraRef.current?.flyTo({
      center: [camera.lng, camera.lat],
      zoom: camera.zoom,
      duration: CAMERA_ANIMATION_MS,
    });
  }, [camera, isReady]);

  return (
    <Map
      accessibilityLabel={accessibilityLabel}
      mapStyle={baseStyle}
      logo={false}
      attributionPosition={{ bottom: spacing.xs, left: spacing.sm }}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsReady(true)}
      // A move requests new tiles, which report their own errors.
      onRegionWillChange={() => onTileErrorChange(false)}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction } }) =>
        onCameraChange?.({ lng: wrapLongitude(center[0]), lat: center[1], zoom }, userInteraction)
      }
      onPress={() => onPress?.({ kind: 'select', providerPlaceIds: [] })}
    >
      <Camera
        ref={cameraRef}
        maxZoom={MAX_ZOOM}
        initialViewState={{ center: [camera.lng, camera.lat], zoom: camera.zoom }}
      />
      <Images images={MARKER_IMAGES} />
      <GeoJSONSource id="highlights" data={highlights}>
        {layers.highlights.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      <GeoJSONSource
        id="markers"
        ref={markerSourceRef}
        data={markers}
        {...CLUSTER_OPTIONS}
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
      {layers.labels.length > 0 && (
        <GeoJSONSource id="labels" data={markers} {...CLUSTER_OPTIONS}>
          {layers.labels.map((layer) => (
            <Layer key={layer.id} {...layer} beforeId={MARKER_OUTLINE_LAYER_ID} />
          ))}
        </GeoJSONSource>
      )}
    </Map>
  );
}
