import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../data/app-provider';
import { useColors, useThemeName } from '../../ui/theme';

/**
 * Returns the tile provider's style, or a blank one until it arrives. MapLibre would draw no
 * markers at all if it were given a style URL that it cannot load.
 */
export function useBaseStyle(): { baseStyle: StyleSpecification; hasStyleError: boolean } {
  const { apiUrl } = useServices();
  const { fill } = useColors();
  const styleUrl = `${apiUrl}/map-styles/${useThemeName()}`;
  const { data, isError } = useQuery({
    queryKey: ['map-style', styleUrl],
    queryFn: () => fetchStyle(styleUrl),
    staleTime: Infinity,
    // The HTTP cache may answer while offline.
    networkMode: 'offlineFirst',
  });
  const blankStyle = useMemo(() => createBlankStyle(fill), [fill]);
  return { baseStyle: data ?? blankStyle, hasStyleError: isError };
}

async function fetchStyle(styleUrl: string): Promise<StyleSpecification> {
  const response = await fetch(styleUrl);
  if (!response.ok) throw new Error(`Map style request returned status ${response.status}`);
  return (await response.json()) as StyleSpecification;
}

function createBlankStyle(color: string): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'blank', type: 'background', paint: { 'background-color': color } }],
  };
}
