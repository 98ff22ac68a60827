import { Linking, Pressable, StyleSheet, View } from 'react-native';
import { useServices } from '../../data/app-provider';
import { Text } from '../../ui/text';
import { commonStyles, MIN_TOUCH_SIZE, spacing } from '../../ui/theme';

export function SubscriptionTerms() {
  const { legalUrls } = useServices();
  return (
    <View>
      <Text variant="footnote" color="secondaryText" align="center">
        Your Apple Account is charged when you subscribe, or when a free trial ends. The
        subscription renews automatically unless you cancel at least 24 hours before the term ends.
        If you cancel, you keep all your places and lists.
      </Text>
      <View style={styles.links}>
        <LegalLink label="Terms of Use" url={legalUrls.terms} />
        <LegalLink label="Privacy Policy" url={legalUrls.privacy} />
      </View>
    </View>
  );
}

function LegalLink({ label, url }: { label: string; url: string | undefined }) {
  if (!url) return null;
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(url)}
      style={({ pressed }) => [styles.link, pressed && commonStyles.pressed]}
    >
      <Text variant="footnote" color="tint">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
});
