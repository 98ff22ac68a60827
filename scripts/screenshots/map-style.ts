const PALETTES = {
  light: {
    land: '#F4F1ED',
    park: '#DFE8D8',
    water: '#C5D8E2',
    building: '#EAE5DF',
    road: '#FFFFFF',
    label: '#7C736D',
  },
  dark: {
    land: '#1B1918',
    park: '#1E261E',
    water: '#14222C',
    building: '#24211F',
    road: '#38332F',
    label: '#8F8680',
  },
};

export type ThemeName = keyof typeof PALETTES;

/** A plain MapLibre style for tiles in the OpenMapTiles schema that `baseUrl` serves. */
export function createMapStyle(baseUrl: string, themeName: ThemeName): object {
  const palette = PALETTES[themeName];
  const selectLayer = (name: string) => ({ id: name, source: 'tiles', 'source-layer': name });
  const selectRoadWidth = (major: number, minor: number) => [
    'match',
    ['get', 'class'],
    ['primary', 'secondary', 'trunk'],
    major,
    minor,
  ];
  return {
    version: 8,
    glyphs: `${baseUrl}/fonts/{fontstack}/{range}.pbf`,
    sources: {
      tiles: {
        type: 'vector',
        tiles: [`${baseUrl}/tiles/{z}/{x}/{y}`],
        maxzoom: 14,
        attribution: '© OpenMapTiles © OpenStreetMap contributors',
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      { ...selectLayer('landcover'), type: 'fill', paint: { 'fill-color': palette.park } },
      { ...selectLayer('water'), type: 'fill', paint: { 'fill-color': palette.water } },
      { ...selectLayer('building'), type: 'fill', paint: { 'fill-color': palette.building } },
      {
        ...selectLayer('transportation'),
        type: 'line',
        filter: ['in', 'class', 'trunk', 'primary', 'secondary', 'tertiary', 'minor'],
        paint: {
          'line-color': palette.road,
          'line-width': [
            'interpolate',
            ['exponential', 1.6],
            ['zoom'],
            11,
            selectRoadWidth(1.5, 0.4),
            16,
            selectRoadWidth(12, 6),
          ],
        },
      },
      {
        ...selectLayer('place'),
        type: 'symbol',
        layout: {
          'text-field': ['get', 'name:latin'],
          'text-font': ['Noto Sans Regular'],
          'text-size': 11,
          'text-padding': 24,
        },
        paint: { 'text-color': palette.label },
      },
    ],
  };
}
