import which from 'which';
import { SetupError } from '../apps/server/src/command';
import { loadEnvironment } from '../apps/server/src/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const CHROMIUM_ARGUMENTS = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // Whatever a page asks for, the browser stays on loopback.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

/** Returns Playwright's launch options for the Chromium that is installed on this computer. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const { CHROMIUM_PATH } = loadEnvironment();
  for (const name of CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath) return { executablePath, args: CHROMIUM_ARGUMENTS };
  }
  throw new SetupError(
    `Chromium was not found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}.\nInstall it, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
  );
}
