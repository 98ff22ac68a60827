import { toast } from 'burnt';

export function showSuccessToast(title: string): void {
  toast({ title, preset: 'done', haptic: 'success', duration: 2 });
}

/** A native toast shows one short line of `title`, so put the reason in `message`. */
export function showErrorToast(title: string, message?: string): void {
  toast({ title, message, preset: 'error', haptic: 'error' });
}
