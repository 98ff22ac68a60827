import { useEffect } from 'react';
import { useLazyModule } from '../../../data/use-lazy-module';
import type { MapCanvasProps } from './map-canvas-props';

/** MapLibre GL is a third of the app's script, so the first screen does not wait for it. */
export function MapCanvas(props: MapCanvasProps) {
  const { data: canvasModule, isError } = useLazyModule('map-canvas', importCanvas);
  const { onTileErrorChange } = props;
  useEffect(() => onTileErrorChange(isError), [isError, onTileErrorChange]);

  return canvasModule && <canvasModule.WebGlCanvas {...props} />;
}

async function importCanvas() {
  // react-maplibre imports maplibre-gl lazily. If the canvas also imported it statically, Metro
  // would move it to the common chunk, which the first screen loads.
  const [canvasModule] = await Promise.all([import('./webgl-canvas.web'), import('maplibre-gl')]);
  return canvasModule;
}
