import { lazy, Suspense } from 'react';
import type { MapCanvasProps } from './map-canvas-props';

// MapLibre GL is a third of the app's script, so the first screen does not wait for it.
const WebGlCanvas = lazy(async () => ({
  default: (await import('./webgl-canvas.web')).WebGlCanvas,
}));

export function MapCanvas(props: MapCanvasProps) {
  return (
    <Suspense>
      <WebGlCanvas {...props} />
    </Suspense>
  );
}
