import { FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_FILE_BYTES } from '@restaurant-list/core/map-source';
import FileUp from 'lucide-react-native/icons/file-up';
import { getErrorMessage } from '../../data/error-message';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Spinner } from '../../ui/spinner';
import { showErrorToast } from '../../ui/toast';
import { useImportStart } from '../imports/use-import-start';
import { pickFile } from './pick-file';

const ERROR_TITLE = "Couldn't import the file";

export function FileImportRow() {
  const { mutateAsync: startImport, isPending } = useImportStart();

  async function importFile() {
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.size > MAX_IMPORT_FILE_BYTES) showErrorToast(ERROR_TITLE, FILE_TOO_LARGE_MESSAGE);
      else await startImport({ path: '/imports/file', files: [file] });
    } catch (error) {
      showErrorToast(ERROR_TITLE, getErrorMessage(error));
    }
  }

  return (
    <Row
      title="Choose a file"
      subtitle="Google Takeout, KML, GeoJSON or CSV"
      leading={<Icon glyph={FileUp} color="tint" />}
      trailing={isPending && <Spinner />}
      hasChevron={!isPending}
      onPress={isPending ? undefined : () => void importFile()}
    />
  );
}
