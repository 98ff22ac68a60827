import type { ActivityItem } from '@restaurant-list/core/activity';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { joinDetails } from '../../ui/format';
import { Text } from '../../ui/text';
import { createStylesHook, radii, spacing } from '../../ui/theme';
import { formatAddition, formatAge, formatPlaceNames } from './activity-text';

interface ActivityRowProps {
  item: ActivityItem;
  isNew: boolean;
  nowMs: number;
}

export function ActivityRow({ item, isNew, nowMs }: ActivityRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      onPress={() => router.push(`/list/${item.list.id}`)}
    >
      <CuisineIcon cuisine={item.places[0].cuisine} />
      <View style={styles.labels}>
        <Text variant="headline" numberOfLines={3}>
          {formatPlaceNames(item)}
        </Text>
        <Text variant="subhead" color="secondaryText">
          {joinDetails(formatAddition(item), formatAge(nowMs - Date.parse(item.addedAt)))}
        </Text>
      </View>
      {isNew && <View role="img" aria-label="New" style={styles.unreadDot} />}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.fill },
  labels: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.tint },
}));
