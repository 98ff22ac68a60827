import type { Tip } from '@restaurant-list/core/place';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../ui/action-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { openExternalUrl } from './external-links';

export function TipSection({ tips }: { tips: Tip[] }) {
  if (tips.length === 0) return null;
  return (
    <Section title="Why you saved it">
      {tips.map(({ text, url }, index) => (
        <View key={index}>
          {text !== '' && (
            <Text selectable style={[styles.text, url !== null && styles.aboveLink]}>
              {text}
            </Text>
          )}
          {url !== null && (
            <ActionRow
              title={getLinkLabel(url)}
              glyph={ExternalLink}
              onPress={() => openExternalUrl(url)}
            />
          )}
        </View>
      ))}
    </Section>
  );
}

function getLinkLabel(url: string): string {
  try {
    return `Open on ${new URL(url).hostname.replace(/^www\./, '')}`;
  } catch {
    // `tipSchema` checks only the scheme, and imported files can hold malformed links.
    return 'Open the link';
  }
}

const styles = StyleSheet.create({
  text: { padding: spacing.lg },
  aboveLink: { paddingBottom: 0 },
});
