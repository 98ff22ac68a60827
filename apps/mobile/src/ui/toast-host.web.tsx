import { Toaster } from 'burnt/web';
import { useThemeName } from './theme';

export function ToastHost() {
  // A toast covers the header, whose buttons must stay usable.
  return (
    <Toaster
      position="top-center"
      theme={useThemeName()}
      toastOptions={{ style: { pointerEvents: 'none' } }}
    />
  );
}
