import Images from 'lucide-react-native/icons/images';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Spinner } from '../../ui/spinner';
import { SCREENSHOT_HINT } from './screenshot-picker';
import { useScreenshotImport } from './use-screenshot-import';

export function ScreenshotImportRow() {
  const { chooseScreenshots, isUploading } = useScreenshotImport();
  return (
    <Row
      title="Choose screenshots"
      subtitle={SCREENSHOT_HINT}
      leading={<Icon glyph={Images} color="tint" />}
      trailing={isUploading && <Spinner />}
      hasChevron={!isUploading}
      onPress={isUploading ? undefined : chooseScreenshots}
    />
  );
}
