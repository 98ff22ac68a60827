import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncEngine } from '../../data/account-provider';
import type { RefusedText } from '../../data/sync/refused-texts';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { showSuccessToast } from '../../ui/toast';
import { NoticeBar } from './notice-bar';

/** Dismissing the bar keeps the text, and the bar returns at the next launch or refusal. */
export function RefusedTextNotice({ refusedTexts }: { refusedTexts: RefusedText[] }) {
  const { discardRefusedText } = useSyncEngine();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [dismissedCount, setDismissedCount] = useState(0);

  if (isSheetOpen) {
    return (
      <Sheet title="Not saved" onClose={() => setIsSheetOpen(false)}>
        {refusedTexts.map(({ id, placeName, text, reason }) => (
          <Section key={id} title={placeName} footer={reason}>
            <Text selectable style={styles.text}>
              {text}
            </Text>
            <Row title="Copy" titleColor="tint" onPress={() => void copyText(text)} />
            <Row title="Discard" titleColor="danger" onPress={() => discardRefusedText(id)} />
          </Section>
        ))}
      </Sheet>
    );
  }
  if (refusedTexts.length === dismissedCount) return null;

  return (
    <NoticeBar
      message={`${formatCount(refusedTexts.length, 'note')} couldn't be saved`}
      actionLabel="Review"
      onAction={() => setIsSheetOpen(true)}
      onDismiss={() => setDismissedCount(refusedTexts.length)}
    />
  );
}

async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showSuccessToast('Copied');
}

const styles = StyleSheet.create({ text: { padding: spacing.lg } });
