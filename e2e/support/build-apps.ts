import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const PRODUCTION_APP_DIRECTORY = fileURLToPath(
  new URL('../../apps/mobile/dist', import.meta.url),
);

/** Playwright's global setup. Most browser tests run on the dev entry. */
export default async function buildApps() {
  await runAppScript('copy-map-worker');
  await Promise.all([runAppScript('export:dev'), runAppScript('export:web')]);
}

export function buildProductionApp() {
  return runAppScript('build');
}

async function runAppScript(scriptName: string) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await execa({ env })`npm run ${scriptName} --workspace @restaurant-list/mobile`;
}
