import { DarkTheme, DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColors, useThemeName } from '../../ui/theme';
import { ToastHost } from '../../ui/toast-host';

// In a browser, the navigation theme's default font stack differs from that of Text.
const FONTS = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
} as const;

export function RootLayout() {
  const colors = useColors();
  const navigationTheme = {
    ...(useThemeName() === 'dark' ? DarkTheme : DefaultTheme),
    fonts: FONTS,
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
