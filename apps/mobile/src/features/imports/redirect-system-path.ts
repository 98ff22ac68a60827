import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { showErrorToast } from '../../ui/toast';
import { savePendingShare } from './pending-shares';

/** expo-sharing opens the app at SCHEME://expo-sharing on both platforms. */
const SHARE_URL_PATTERN = /^[\w.+-]+:\/\/expo-sharing\b/;
/** expo-router substitutes SCHEME:/// when Android takes over 150 ms to report the launch URL. */
const ROOT_URL_PATTERN = /^[\w.+-]+:\/+$/;

/**
 * Routes a delivery from the share sheet to its import. Every other link passes through.
 * It is synchronous so that expo-router knows the launch path on its first render.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  const isShareUrl = SHARE_URL_PATTERN.test(path);
  if (!isShareUrl && !ROOT_URL_PATTERN.test(path)) return path;

  const fallbackPath = isShareUrl ? '/import' : path;
  try {
    return receiveShare() ?? fallbackPath;
  } catch {
    // expo-router does not catch errors from this function.
    showErrorToast("Couldn't read what you shared", 'Try adding it under Import');
    return fallbackPath;
  }
}

/** Returns the path of the share's import, or undefined when nothing importable was shared. */
function receiveShare(): string | undefined {
  const payloads = getSharedPayloads();
  try {
    const share = savePendingShare(payloads);
    return share && `/incoming/${share.requestId}`;
  } finally {
    clearSharedPayloads();
  }
}
