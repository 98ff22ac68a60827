import { test } from 'node:test';
import { checkBundles } from './check-native/bundles';
import { checkNativeProjects } from './check-native/native-projects';

await test('generated native projects', checkNativeProjects);
await test('production bundles', checkBundles);
