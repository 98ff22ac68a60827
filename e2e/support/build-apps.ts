import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const PRODUCTION_APP_DIRECTORY = fileURLToPath(
  new URL('../../apps/mobile/dist', import.meta.url),
);

/** Playwright's global setup. Most browser tests run on the dev entry. */
export default function buildDevApp() {
  runAppScript('build:dev');
}

export function buildProductionApp() {
  runAppScript('build');
}

function runAppScript(scriptName: string) {
  execFileSync('npm', ['run', scriptName, '--workspace', '@restaurant-list/mobile'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
