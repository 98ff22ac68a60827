import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

/** Returns undefined when the user cancels. */
export async function pickFile(): Promise<Blob | undefined> {
  // No type filter: phones have no MIME type for KML or GeoJSON, and would disable those files.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return undefined;

  // The picker's copy has a random name, but a Takeout file's name is the name of its list.
  const file = new File(asset.uri);
  await file.move(new File(Paths.cache, asset.name.replace(/\//g, '-')), { overwrite: true });
  return file;
}
