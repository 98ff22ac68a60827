import type { ActivityItem } from '@restaurant-list/core/activity';
import { router } from 'expo-router';
import { View } from 'react-native';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { createStylesHook, radii, spacing } from '../../ui/theme';
import { formatAddition, formatAge, formatPlaceNames } from './activity-text';

export function ActivityRow({ item, nowMs }: { item: ActivityItem; nowMs: number }) {
  const styles = useStyles();
  return (
    <Row
      title={formatPlaceNames(item)}
      subtitle={formatAddition(item)}
      leading={<CuisineIcon cuisine={item.places[0].cuisine} />}
      trailing={
        <View style={styles.status}>
          <Text variant="footnote" color="secondaryText">
            {formatAge(nowMs - Date.parse(item.addedAt))}
          </Text>
          {item.isUnread && <View role="img" aria-label="New" style={styles.unreadDot} />}
        </View>
      }
      onPress={() => router.push(`/list/${item.list.id}`)}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  unreadDot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.tint },
}));
