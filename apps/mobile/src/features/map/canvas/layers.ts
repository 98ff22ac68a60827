import type {
  CircleLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Colors } from '../../../ui/theme';
import { CLUSTER_LABELS } from './cluster-labels';

export const MARKER_OUTLINE_LAYER_ID = 'marker-outlines';

const MARKER_RADIUS = 16;
const MARKER_IMAGE_RADIUS = 80;
const USER_LOCATION_COLOR = '#1A73E8';

type LayerSpecification = CircleLayerSpecification | SymbolLayerSpecification;

export interface LayersBySource {
  highlights: LayerSpecification[];
  labels: LayerSpecification[];
  markers: LayerSpecification[];
}

/** Returns the app's layers, which both MapLibre implementations draw over `baseStyle`. */
export function getLayers(baseStyle: StyleSpecification, colors: Colors): LayersBySource {
  return {
    highlights: getHighlightLayers(colors),
    // Labels have their own source, because on phones missing glyphs hide a source's icons too.
    labels: baseStyle.glyphs ? [getLabelLayer(colors)] : [],
    markers: MARKER_LAYERS,
  };
}

const ICON_LAYOUT = {
  'icon-size': MARKER_RADIUS / MARKER_IMAGE_RADIUS,
  'icon-allow-overlap': true,
};

// iOS converts each expression to an NSExpression, which can crash on `coalesce` or `case`.
const MARKER_LAYERS: LayerSpecification[] = [
  {
    id: MARKER_OUTLINE_LAYER_ID,
    source: 'markers',
    type: 'circle',
    paint: {
      'circle-radius': MARKER_RADIUS + 2,
      'circle-color': 'white',
      'circle-stroke-width': 1,
      'circle-stroke-opacity': 0.15,
    },
  },
  {
    id: 'cuisine-icons',
    source: 'markers',
    type: 'symbol',
    filter: ['has', 'cuisine'],
    layout: { ...ICON_LAYOUT, 'icon-image': ['get', 'cuisine'] },
  },
  {
    id: 'cluster-icons',
    source: 'markers',
    type: 'symbol',
    filter: ['has', 'point_count'],
    layout: {
      ...ICON_LAYOUT,
      'icon-image': [
        'step',
        ['get', 'point_count'],
        'cluster-2',
        ...CLUSTER_LABELS.flatMap(({ minCount }) => [minCount, `cluster-${minCount}`]),
      ],
    },
  },
];

function getLabelLayer(colors: Colors): LayerSpecification {
  return {
    id: 'marker-labels',
    source: 'labels',
    type: 'symbol',
    minzoom: 11,
    filter: ['has', 'name'],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Noto Sans Bold'],
      'text-size': 12,
      'text-max-width': 8,
      'text-anchor': 'top',
      'text-offset': [0, 1.8],
    },
    paint: { 'text-color': colors.text, 'text-halo-color': colors.surface, 'text-halo-width': 1.5 },
  };
}

function getHighlightLayers(colors: Colors): LayerSpecification[] {
  return [
    {
      id: 'selection',
      source: 'highlights',
      type: 'circle',
      filter: ['==', ['get', 'kind'], 'selection'],
      paint: { 'circle-radius': MARKER_RADIUS + 6, 'circle-color': colors.tint },
    },
    {
      id: 'user-location',
      source: 'highlights',
      type: 'circle',
      filter: ['==', ['get', 'kind'], 'userLocation'],
      paint: {
        'circle-radius': 7,
        'circle-color': USER_LOCATION_COLOR,
        'circle-stroke-width': 3,
        'circle-stroke-color': 'white',
      },
    },
  ];
}
