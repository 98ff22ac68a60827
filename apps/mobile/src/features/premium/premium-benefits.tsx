import { FREE_IMPORT_CAP, FREE_LIST_CAP } from '@restaurant-list/core/plan';
import List from 'lucide-react-native/icons/list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../ui/icon-badge';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const BENEFITS = [
  { glyph: List, title: 'Unlimited lists', detail: `The free plan has ${FREE_LIST_CAP}` },
  {
    glyph: Sparkles,
    title: 'Unlimited magic imports',
    detail: `The free plan has ${FREE_IMPORT_CAP} a month`,
  },
  { glyph: Users, title: 'Collaborative lists', detail: 'Your friends join for free' },
];

export function PremiumBenefits() {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="largeTitle">
        Go unlimited
      </Text>
      {BENEFITS.map(({ glyph, title, detail }) => (
        <View key={title} style={styles.benefit}>
          <IconBadge glyph={glyph} />
          <View style={styles.labels}>
            <Text variant="headline">{title}</Text>
            <Text variant="subhead" color="secondaryText">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
