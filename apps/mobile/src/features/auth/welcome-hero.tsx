import type { Cuisine } from '@restaurant-list/core/cuisine';
import { StyleSheet, View } from 'react-native';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const BADGE_ROWS: Cuisine[][] = [
  ['japanese', 'bakery', 'seafood'],
  ['vegetarian', 'pizza', 'bar', 'mexican'],
  ['cafe', 'italian', 'chinese'],
];

export function WelcomeHero({ hasSharedLink }: { hasSharedLink: boolean }) {
  return (
    <View style={styles.hero}>
      {BADGE_ROWS.map((cuisines, rowIndex) => (
        <View key={rowIndex} style={styles.badgeRow}>
          {cuisines.map((cuisine) => (
            <CuisineIcon key={cuisine} cuisine={cuisine} size={56} />
          ))}
        </View>
      ))}
      <Text role="heading" variant="largeTitle" align="center" style={styles.title}>
        Restaurant List
      </Text>
      <Text color="secondaryText" align="center">
        {hasSharedLink
          ? 'Someone shared a list with you. Sign in to open it.'
          : 'Every tip you meant to remember, on one map.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  badgeRow: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  title: { marginTop: spacing.xl },
});
