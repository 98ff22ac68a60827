import { toast } from 'burnt';
import { Platform } from 'react-native';

export function showSuccessToast(title: string): void {
  toast({ title, preset: 'done', haptic: 'success', duration: 2 });
}

/** A native toast shows one short line of `title`, so put the reason in `message`. */
export function showErrorToast(title: string, message?: string): void {
  // Android's toast drops `message`.
  const text =
    Platform.OS === 'android' && message ? { title: `${title}. ${message}` } : { title, message };
  toast({ ...text, preset: 'error', haptic: 'error' });
}
