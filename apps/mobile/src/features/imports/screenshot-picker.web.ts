import { MAX_SCREENSHOT_COUNT } from '@restaurant-list/core/import-job';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

export const SCREENSHOT_HINT = `Pick, paste or drop up to ${MAX_SCREENSHOT_COUNT} together`;

/** Resolves to no images when the user cancels. */
export function pickScreenshots(): Promise<Blob[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    // Naming the formats makes Safari convert HEIC, which the server cannot decode.
    input.accept = 'image/png,image/jpeg,image/webp';
    input.multiple = true;
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Calls `onReceive` with the images that are pasted or dropped anywhere on the current screen. */
export function useDroppedScreenshots(onReceive: (images: Blob[]) => void): void {
  const isFocused = useIsFocused();
  const receiveImages = useEffectEvent((transfer: DataTransfer | null) => {
    const images = [...(transfer?.files ?? [])].filter((file) => file.type.startsWith('image/'));
    if (images.length > 0) onReceive(images);
  });

  useEffect(() => {
    if (!isFocused) return;
    const handlePaste = ({ clipboardData }: ClipboardEvent) => {
      // Text copied from a word processor comes with a picture of itself.
      if (!clipboardData?.types.includes('text/rtf')) receiveImages(clipboardData);
    };
    const handleDrag = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // By default, the browser leaves the app to show the file.
      event.preventDefault();
      if (event.type === 'drop') receiveImages(event.dataTransfer);
    };
    const listeners = new AbortController();
    const { signal } = listeners;
    document.addEventListener('paste', handlePaste, { signal });
    document.addEventListener('dragover', handleDrag, { signal });
    document.addEventListener('drop', handleDrag, { signal });
    return () => listeners.abort();
  }, [isFocused]);
}
