import { MAX_SCREENSHOT_COUNT } from '@restaurant-list/core/import-job';
import { File } from 'expo-file-system';
import { openPicker } from 'react-native-image-crop-picker';
import { showErrorToast } from '../../ui/toast';

export const SCREENSHOT_HINT = `Up to ${MAX_SCREENSHOT_COUNT} from Photos count as one import`;

/** Resolves to no images when the user cancels or the picker fails. */
export async function pickScreenshots(): Promise<Blob[]> {
  try {
    const images = await openPicker({
      mediaType: 'photo',
      multiple: true,
      maxFiles: MAX_SCREENSHOT_COUNT,
      smartAlbums: ['Screenshots', 'UserLibrary'],
      // The server cannot decode HEIC.
      forceJpg: true,
      compressImageQuality: 0.9,
    });
    // iOS gives a bare path, and Android a file URI.
    return images.map(({ path }) => new File(path.startsWith('/') ? `file://${path}` : path));
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'E_NO_LIBRARY_PERMISSION') {
      showErrorToast("Can't open Photos", 'Allow access in Settings');
    } else if (code !== 'E_PICKER_CANCELLED') {
      showErrorToast("Couldn't load those photos", 'Try again');
    }
    return [];
  }
}

/** Phones take images from Photos and the share sheet, not by paste or drop. */
export const useDroppedScreenshots: (onReceive: (images: Blob[]) => void) => void = () => {};
