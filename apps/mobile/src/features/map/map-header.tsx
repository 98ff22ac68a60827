import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { commonStyles, createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme';

export function MapHeader() {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Pressable
        role="button"
        aria-label="Search your places"
        onPress={() => router.push({ pathname: '/saved', params: { focus: 'search' } })}
        style={({ pressed }) => [styles.capsule, styles.search, pressed && commonStyles.pressed]}
      >
        <Icon glyph={Search} color="secondaryText" />
        <Text color="secondaryText" numberOfLines={1} style={styles.searchLabel}>
          Search
        </Text>
      </Pressable>
      <Button
        label="Import"
        glyph={Sparkles}
        variant="plain"
        style={styles.capsule}
        onPress={() => router.push('/import')}
      />
      <IconButton isFloating label="Add" glyph={Plus} onPress={() => router.push('/add')} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  capsule: {
    ...commonStyles.floating,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  search: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchLabel: { flex: 1 },
}));
