import { getDocumentAsync } from 'expo-document-picker';

const EXTENSIONS = ['.zip', '.csv', '.tsv', '.txt', '.json', '.geojson', '.kml', '.kmz'];

export async function pickFile(): Promise<Blob | undefined> {
  const { assets } = await getDocumentAsync({ type: EXTENSIONS, base64: false });
  return assets?.[0]?.file;
}
