import { StyleSheet, View } from 'react-native';
import { usePlacesById, useUser, useVisits } from '../../data/collection-hooks';
import { Avatar } from '../../ui/avatar';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

export function ProfileSummary() {
  const { displayName, email } = useUser();
  const placeCount = usePlacesById().size;
  const visits = useVisits();
  const triedCount = new Set(visits.map((visit) => visit.providerPlaceId)).size;
  return (
    <Section>
      <View style={styles.identity}>
        <Avatar displayName={displayName} size={52} />
        <View style={styles.fill}>
          <Text variant="title" numberOfLines={2}>
            {displayName || 'Your account'}
          </Text>
          <Text variant="subhead" color="secondaryText" numberOfLines={1}>
            {email ?? 'Signed in with Apple'}
          </Text>
        </View>
      </View>
      <View style={styles.totals}>
        <Total label="Saved" count={placeCount} />
        <Total label="Tried" count={triedCount} />
        <Total label="Visits" count={visits.length} />
      </View>
    </Section>
  );
}

function Total({ label, count }: { label: string; count: number }) {
  return (
    <View accessible style={styles.fill}>
      <Text variant="title" align="center">
        {count.toLocaleString()}
      </Text>
      <Text variant="footnote" color="secondaryText" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  totals: { flexDirection: 'row', padding: spacing.md },
  fill: { flex: 1 },
});
