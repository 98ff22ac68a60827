import { MINUTE_MS } from '@restaurant-list/core/time';
import type { ExportFile } from './export-file';

export function saveFile({ name, mimeType, text }: ExportFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the blob only after the user allows the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return Promise.resolve();
}
