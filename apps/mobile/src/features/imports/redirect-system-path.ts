import { showErrorToast } from '../../ui/toast';
import { receiveShare } from './pending-shares';

/** expo-sharing opens the app at SCHEME://expo-sharing on both platforms. */
const SHARE_URL = /^[\w.+-]+:\/\/expo-sharing\b/;

/**
 * Routes a delivery from the share sheet to its import. Every other link passes through.
 * It is synchronous so that expo-router knows the launch path on its first render.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!SHARE_URL.test(path)) return path;
  try {
    const share = receiveShare();
    return share ? `/incoming/${share.requestId}` : '/import';
  } catch {
    // expo-router does not catch errors from this function.
    showErrorToast("Couldn't read what you shared", 'Try adding it here');
    return '/import';
  }
}
