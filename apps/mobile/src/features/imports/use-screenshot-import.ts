import { getErrorMessage } from '../../data/error-message';
import { showErrorToast } from '../../ui/toast';
import { isImportCapError } from './import-requests';
import { pickScreenshots, useDroppedScreenshots } from './screenshot-picker';
import { useImportStart, type ReviewOpener } from './use-import-start';

/** Imports the screenshots that the user picks, or pastes or drops on the calling screen. */
export function useScreenshotImport(openReview?: ReviewOpener) {
  const { mutate: startImport, isPending: isUploading } = useImportStart(openReview);

  function importScreenshots(files: Blob[]) {
    if (isUploading || files.length === 0) return;
    startImport({ path: '/imports/screenshot', files }, { onError: showImportError });
  }
  useDroppedScreenshots(importScreenshots);

  return { isUploading, chooseScreenshots: () => void pickScreenshots().then(importScreenshots) };
}

function showImportError(error: Error): void {
  if (!isImportCapError(error)) showErrorToast("Couldn't import", getErrorMessage(error));
}
