import * as Clipboard from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { createStylesHook, radii, spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { hasSystemShareSheet, openSystemShareSheet } from './system-share-sheet';

interface LinkActionsProps {
  title: string;
  url: string;
  onRevoke: () => void;
}

export function LinkActions({ title, url, onRevoke }: LinkActionsProps) {
  const styles = useStyles();
  const [copiedUrl, setCopiedUrl] = useState<string>();
  const isCopied = copiedUrl === url;

  async function copyLink() {
    if (await Clipboard.setStringAsync(url)) setCopiedUrl(url);
    else showErrorToast("Couldn't copy the link", 'Select it and copy it yourself.');
  }

  function sendLink() {
    openSystemShareSheet(title, url).catch(() =>
      showErrorToast("Couldn't send the link", 'Copy it instead.'),
    );
  }

  return (
    <View style={styles.actions}>
      <View style={styles.link}>
        <Text selectable variant="subhead" align="center">
          {url}
        </Text>
      </View>
      {hasSystemShareSheet && <Button label="Send link" glyph={Share} onPress={sendLink} />}
      <Button
        label={isCopied ? 'Link copied' : 'Copy link'}
        glyph={isCopied ? Check : Copy}
        variant={hasSystemShareSheet ? 'secondary' : 'primary'}
        onPress={() => void copyLink()}
      />
      <Button label="Revoke link" variant="plain" onPress={onRevoke} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  actions: { gap: spacing.sm },
  link: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
