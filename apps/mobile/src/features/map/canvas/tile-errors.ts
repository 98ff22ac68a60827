import { LogManager } from '@maplibre/maplibre-react-native';

const TILE_ERROR_PATTERN = /Failed to load (tile|source)/;

const listeners = new Set<() => void>();

// MapLibre Native reports a failed tile only in its log, which accepts a single handler.
LogManager.onLog(({ message }) => {
  if (!TILE_ERROR_PATTERN.test(message)) return false;
  for (const listener of listeners) listener();
  return true;
});

export function subscribeToTileErrors(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
