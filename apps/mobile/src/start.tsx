import '@expo/metro-runtime';
import './data/configure-zod';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { AppProvider } from './data/app-provider';
import { trackDeviceState } from './data/device-state';
import type { Services } from './data/services';

export function start(services: Services): void {
  trackDeviceState();
  const routes = require.context('./app');
  registerRootComponent(() => (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  ));
}
