import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile } from './export-file';

/** Opens the system share sheet, which offers Files, mail and other apps. */
export async function saveFile({ name, mimeType, text }: ExportFile): Promise<void> {
  // Android's receiver reads the file after `shareAsync` resolves, so it stays in the cache.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
