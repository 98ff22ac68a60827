import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { Camera } from '../camera';
import type { LayersBySource } from './layers';
import type { MapPress } from './map-press';

export const CAMERA_ANIMATION_MS = 500;

export interface MapCanvasProps {
  accessibilityLabel: string;
  baseStyle: StyleSpecification;
  layers: LayersBySource;
  markers: FeatureCollection;
  highlights: FeatureCollection;
  /** The map moves here whenever this is a new object. In between, the user moves it freely. */
  camera: Camera;
  onCameraChange?: (camera: Camera, isUserGesture: boolean) => void;
  onPress?: (press: MapPress) => void;
  onTileErrorChange: (hasTileError: boolean) => void;
}
