import 'maplibre-gl/dist/maplibre-gl.css';
import {
  AttributionControl,
  Layer,
  Map,
  Source,
  type LayerProps,
  type MapRef,
} from '@vis.gl/react-maplibre';
import { Asset } from 'expo-asset';
import type * as maplibre from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeName } from '../../../ui/theme';
import { MAX_ZOOM, wrapLongitude } from '../camera';
import { MARKER_OUTLINE_LAYER_ID } from './layers';
import { CAMERA_ANIMATION_MS, type MapCanvasProps } from './map-canvas-props';
import { PRESS_TOLERANCE, resolveMapPress } from './map-press';
import { MARKER_IMAGES } from './marker-images';
import { CLUSTER_OPTIONS } from './sources';

export function WebGlCanvas({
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
  const themeName = useThemeName();
  const [map, setMap] = useState<MapRef | null>(null);
  const [hasLoadedStyle, setHasLoadedStyle] = useState(false);
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    map?.getMap().setMissingStyleImageResolver((imageId) => addMarkerImage(map.getMap(), imageId));
    map?.getMap().touchZoomRotate.disableRotation();
  }, [map]);

  useEffect(() => {
    // A covered screen has no size, and a flight aims at the centre of the size that it starts with.
    map?.resize().flyTo({
      center: camera,
      zoom: camera.zoom,
      duration: map.loaded() ? CAMERA_ANIMATION_MS : 0,
    });
  }, [map, camera]);

  function handleClick({ target, point: { x, y } }: maplibre.MapMouseEvent) {
    if (!target.getLayer(MARKER_OUTLINE_LAYER_ID)) return;
    const [feature] = target.queryRenderedFeatures(
      [
        [x - PRESS_TOLERANCE, y - PRESS_TOLERANCE],
        [x + PRESS_TOLERANCE, y + PRESS_TOLERANCE],
      ],
      { layers: [MARKER_OUTLINE_LAYER_ID] },
    );
    void resolveMapPress(feature, target.getSource<maplibre.GeoJSONSource>('markers')).then(
      onPress,
    );
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      aria-busy={!isIdle}
      style={StyleSheet.absoluteFill}
    >
      <Map
        ref={setMap}
        workerUrl="/maplibre-gl-worker.mjs"
        mapStyle={baseStyle}
        // Diffing logs a warning when the previous style has not finished loading.
        styleDiffing={hasLoadedStyle}
        initialViewState={{ latitude: camera.lat, longitude: camera.lng, zoom: camera.zoom }}
        maxZoom={MAX_ZOOM}
        maxPitch={0}
        dragRotate={false}
        attributionControl={false}
        onStyleData={() => setHasLoadedStyle(true)}
        onClick={handleClick}
        onMoveStart={() => setIsIdle(false)}
        onMoveEnd={({ viewState: { latitude, longitude, zoom }, originalEvent }) =>
          onCameraChange?.(
            { lat: latitude, lng: wrapLongitude(longitude), zoom },
            originalEvent !== undefined,
          )
        }
        onIdle={({ target }) => setIsIdle(target.getSource('markers') !== undefined)}
        onError={() => onTileErrorChange(true)}
        onSourceData={({ sourceId, coord }) => {
          if (coord && sourceId in baseStyle.sources) onTileErrorChange(false);
        }}
      >
        <AttributionControl
          position="bottom-left"
          compact={false}
          style={{
            filter: themeName === 'dark' ? 'invert(1)' : 'none',
            backgroundColor: '#FFFFFFCC',
            fontSize: '11px',
          }}
        />
        <Source id="highlights" type="geojson" data={highlights}>
          {layers.highlights.map((layer) => (
            <Layer key={layer.id} {...(layer as LayerProps)} />
          ))}
        </Source>
        <Source id="markers" type="geojson" data={markers} {...CLUSTER_OPTIONS}>
          {layers.markers.map((layer) => (
            <Layer key={layer.id} {...(layer as LayerProps)} />
          ))}
        </Source>
        {layers.labels.length > 0 && (
          <Source id="labels" type="geojson" data={markers} {...CLUSTER_OPTIONS}>
            {layers.labels.map((layer) => (
              <Layer key={layer.id} {...(layer as LayerProps)} beforeId={MARKER_OUTLINE_LAYER_ID} />
            ))}
          </Source>
        )}
      </Map>
    </View>
  );
}

async function addMarkerImage(map: maplibre.Map, imageId: string): Promise<void> {
  const assetId = MARKER_IMAGES[imageId];
  if (assetId === undefined) return;
  const image = await map.loadImage(Asset.fromModule(assetId).uri);
  if (!map.hasImage(imageId)) map.addImage(imageId, image.data);
}
