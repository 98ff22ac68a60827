import { Tabs } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CircleUser from 'lucide-react-native/icons/circle-user';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type Glyph } from '../../ui/icon';
import { useColors } from '../../ui/theme';
import { useIsWide } from '../../ui/use-is-wide';
import { useUnreadActivityCount } from '../activity/use-unread-activity-count';

const TAB_BAR_HEIGHT = 56;

const SIDE_RAIL_OPTIONS = {
  tabBarPosition: 'left',
  tabBarVariant: 'material',
} as const;

export function TabsLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const unreadCount = useUnreadActivityCount();
  const layoutOptions = isWide
    ? { ...SIDE_RAIL_OPTIONS, tabBarActiveBackgroundColor: colors.tintFill }
    : { tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom } };
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarBadgeStyle: { color: colors.onTint },
        tabBarLabelStyle: { fontSize: 12, fontWeight: '600' },
        tabBarLabelPosition: 'below-icon',
        ...layoutOptions,
      }}
    >
      <Tabs.Screen name="index" options={getTabOptions('Map', MapIcon)} />
      <Tabs.Screen name="my-lists" options={getTabOptions('Lists', List)} />
      <Tabs.Screen
        name="updates"
        options={{ ...getTabOptions('Activity', Bell), tabBarBadge: unreadCount || undefined }}
      />
      <Tabs.Screen name="profile" options={getTabOptions('Profile', CircleUser)} />
    </Tabs>
  );
}

function getTabOptions(title: string, glyph: Glyph) {
  return {
    title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon glyph={glyph} color={focused ? 'tint' : 'secondaryText'} size={24} />
    ),
  };
}
