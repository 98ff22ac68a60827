import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Platform } from 'react-native';
import { IconButton } from '../../ui/icon-button';

/** Returns to the previous screen, or to Home from a screen that a link opened. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Phones draw their own button, except on a stack's first screen. The web's is too small to tap. */
export function getBackButtonOptions(isFirstScreen: boolean) {
  if (Platform.OS !== 'web' && !isFirstScreen) return {};
  return {
    headerLeft: () => <IconButton label="Back" glyph={ChevronLeft} onPress={navigateBack} />,
  };
}
