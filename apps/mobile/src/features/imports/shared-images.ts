import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const UPLOADABLE_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
const JPEG_QUALITY = 0.9;

/** The files at `uris` are readable only until the share's payloads are cleared. */
export function copySharedImages(requestId: string, uris: string[]): void {
  for (const [index, uri] of uris.entries()) {
    const copy = getImageFile(requestId, index);
    copy.create({ intermediates: true });
    copy.write(new File(uri).bytesSync());
  }
}

/** Converts each format that the server may not decode, such as HEIC, to JPEG. */
export async function loadSharedImages(requestId: string, mimeTypes: string[]): Promise<File[]> {
  const files: File[] = [];
  // Sequential, because one decoded photo can take 200 MB.
  for (const [index, mimeType] of mimeTypes.entries()) {
    const file = getImageFile(requestId, index);
    files.push(UPLOADABLE_MIME_TYPES.includes(mimeType) ? file : await convertToJpeg(file));
  }
  return files;
}

export function deleteSharedImages(requestId: string): void {
  const directory = getImageDirectory(requestId);
  if (directory.exists) directory.delete();
}

async function convertToJpeg(file: File): Promise<File> {
  const context = ImageManipulator.manipulate(file.uri);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return new File(uri);
}

function getImageDirectory(requestId: string): Directory {
  return new Directory(Paths.document, 'shares', requestId);
}

function getImageFile(requestId: string, index: number): File {
  return new File(getImageDirectory(requestId), `screenshot-${index}`);
}
