import { Stack } from 'expo-router';
import { useColors } from '../../ui/theme';
import { getBackButtonOptions } from './back-button';

export function ScreenStack() {
  const colors = useColors();
  return (
    <Stack
      screenOptions={({ route, navigation }) => ({
        ...getBackButtonOptions(navigation.getState().routes[0]?.key === route.key),
        // From iOS 26 a swipe anywhere goes back by default, which conflicts with maps and cards.
        fullScreenGestureEnabled: false,
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.background },
        headerTintColor: colors.tint,
        headerTitleAlign: 'center',
        headerTitleStyle: { color: colors.text, fontWeight: '600' },
      })}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Home' }} />
    </Stack>
  );
}
