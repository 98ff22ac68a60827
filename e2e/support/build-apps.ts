import { execFileSync } from 'node:child_process';

export default function buildApps() {
  execFileSync('npm', ['run', 'build:dev', '--workspace', '@restaurant-list/mobile'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
