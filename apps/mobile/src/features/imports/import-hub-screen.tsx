import { zodResolver } from '@hookform/resolvers/zod';
import { importInputSchema } from '@restaurant-list/core/import-job';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { OFFLINE_MESSAGE, useIsOnline } from '../../data/connectivity';
import { getErrorMessage } from '../../data/error-message';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { FileImportRow } from '../map-import/file-import-row';
import { isImportCapError } from './import-requests';
import { ImportUsageRow } from './import-usage-row';
import { ScreenshotImportRow } from './screenshot-import-row';
import { UnfinishedImports } from './unfinished-imports';
import { useImportStart } from './use-import-start';

const formSchema = z.object({ text: importInputSchema });

export function ImportHubScreen() {
  const isOnline = useIsOnline();
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
  });
  const {
    mutate: startImport,
    isPending,
    error,
  } = useImportStart((reviewPath) => {
    reset();
    router.push(reviewPath);
  });

  async function pasteText() {
    const text = await getStringAsync().catch(() => '');
    if (text) setValue('text', text, { shouldValidate: true });
    else showErrorToast('Nothing to paste', 'Copy a link or some text first');
  }

  return (
    <Screen
      title="Import"
      footer={
        <Button
          label="Find places"
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={() => void handleSubmit((source) => startImport(source))()}
        />
      }
    >
      <ScrollContent>
        {!isOnline && <Banner glyph={WifiOff} message={OFFLINE_MESSAGE} />}
        <View style={styles.form}>
          <FormTextField
            control={control}
            name="text"
            label="Link or text"
            placeholder="A post, an article, a Google Maps list, or any text that names restaurants"
            multiline
            scrollEnabled
            autoCorrect={false}
            error={error && !isImportCapError(error) ? getErrorMessage(error) : undefined}
            style={styles.input}
          />
          <Button
            label="Paste"
            variant="secondary"
            glyph={ClipboardPaste}
            onPress={() => void pasteText()}
          />
        </View>
        {isOnline && (
          <Section>
            <ScreenshotImportRow />
            <FileImportRow />
          </Section>
        )}
        <UnfinishedImports />
        <Section footer="Posts, text and screenshots count. Map lists and files are always free.">
          <ImportUsageRow />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  input: { maxHeight: 200 },
});
