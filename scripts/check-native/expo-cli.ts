import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));

/** Runs the Expo CLI offline. A failure throws an error that includes its output. */
export async function runExpo(
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await execa('expo', args, {
    cwd: MOBILE_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
