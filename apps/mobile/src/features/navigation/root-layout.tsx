import { DarkTheme, DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColors, useThemeName } from '../../ui/theme';
import { ToastHost } from '../../ui/toast-host';

export function RootLayout() {
  const colors = useColors();
  const navigationTheme = {
    ...(useThemeName() === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.tint,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.tint,
    },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar />
      <ToastHost />
      <Slot />
    </ThemeProvider>
  );
}
