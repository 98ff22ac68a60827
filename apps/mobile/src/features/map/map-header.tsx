import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, View } from 'react-native';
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
        onPress={() => router.push({ pathname: '/saved', params: { focus: 'search' } })}
        style={({ pressed }) => [styles.search, pressed && commonStyles.pressed]}
      >
        <Icon glyph={Search} color="secondaryText" />
        <Text color="secondaryText" numberOfLines={1} style={styles.searchLabel}>
          Search your places
        </Text>
      </Pressable>
      <IconButton
        isFloating
        label="Import"
        glyph={Sparkles}
        onPress={() => router.push('/import')}
      />
      <IconButton isFloating label="Add" glyph={Plus} onPress={() => router.push('/add')} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  search: {
    ...commonStyles.floating,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  searchLabel: { flex: 1 },
}));
