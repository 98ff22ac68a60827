import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Table from 'lucide-react-native/icons/table';
import { useSyncEngine } from '../../data/account-provider';
import { useApi } from '../../data/app-provider';
import { getErrorMessage } from '../../data/error-message';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Separator } from '../../ui/separator';
import { Spinner } from '../../ui/spinner';
import { showErrorToast } from '../../ui/toast';
import { saveFile } from './save-file';

const FORMATS = {
  geojson: {
    title: 'Export everything',
    subtitle: 'A backup you can import again',
    glyph: Download,
    mimeType: 'application/geo+json',
    formatText: (text: string) => text,
  },
  csv: {
    title: 'Export a spreadsheet',
    subtitle: 'CSV for Excel, Numbers or Sheets',
    glyph: Table,
    mimeType: 'text/csv',
    // Decoding a response drops the byte-order mark, which Excel needs to read UTF-8.
    formatText: (text: string) => text.replace(/^\uFEFF?/, '\uFEFF'),
  },
};

export function ExportRows() {
  return (
    <>
      <ExportRow format="geojson" />
      <Separator />
      <ExportRow format="csv" />
    </>
  );
}

function ExportRow({ format }: { format: keyof typeof FORMATS }) {
  const { title, subtitle, glyph, mimeType, formatText } = FORMATS[format];
  const api = useApi();
  const { syncNow } = useSyncEngine();
  const { mutate: startExport, isPending } = useMutation({
    async mutationFn() {
      // Queued edits belong in the export.
      await syncNow();
      const text = await api.requestText({ path: `/exports/${format}` });
      await saveFile({ name: `restaurant-list.${format}`, mimeType, text: formatText(text) });
    },
    onError: (error) => showErrorToast("Couldn't export", getErrorMessage(error)),
  });
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={<Icon glyph={glyph} color="tint" />}
      trailing={isPending && <Spinner />}
      onPress={isPending ? undefined : startExport}
    />
  );
}
