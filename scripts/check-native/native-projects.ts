import assert from 'node:assert/strict';
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import plist, { type PlistObject } from 'plist';
import { MOBILE_DIRECTORY, runExpo } from './expo-cli';

// A copy, so that a developer's own ios/ and android/ stay untouched. It must be inside the
// repository for the config plugins to resolve.
const PROJECT_DIRECTORY = join(MOBILE_DIRECTORY, '.expo/native-check');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets'];

const ENVIRONMENT = {
  APPLE_BUNDLE_ID: 'com.example.check',
  ANDROID_PACKAGE: 'com.example.check',
  EXPO_PUBLIC_API_URL: 'https://check.example.com',
};
const APP_GROUP_ENTITLEMENT = {
  'com.apple.security.application-groups': ['group.com.example.check'],
};

export async function checkNativeProjects(context: TestContext): Promise<void> {
  context.after(() => rm(PROJECT_DIRECTORY, { recursive: true }));
  for (const name of PREBUILD_INPUTS) {
    await cp(join(MOBILE_DIRECTORY, name), join(PROJECT_DIRECTORY, name), { recursive: true });
  }
  await runExpo(['prebuild', PROJECT_DIRECTORY, '--no-install'], ENVIRONMENT);

  await context.test('the iOS app', checkIosApp);
  await context.test('the iOS share extension', checkShareExtension);
  await context.test('the Android app', checkAndroidApp);
}

async function checkIosApp(context: TestContext): Promise<void> {
  await context.test('has the sign-in, domain and app group entitlements', async () => {
    assert.deepEqual(await readPlist('ios/RestaurantList/RestaurantList.entitlements'), {
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:check.example.com'],
      ...APP_GROUP_ENTITLEMENT,
    });
  });

  await context.test('declares exactly the expected permissions', async () => {
    const keys = Object.keys(await readPlist('ios/RestaurantList/Info.plist'));
    assert.deepEqual(keys.filter((key) => key.endsWith('UsageDescription')).sort(), [
      'NSCameraUsageDescription',
      // expo-dev-client adds this one, to discover Metro.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  await context.test('installs MapLibre', async () => {
    assert.match(await readProjectFile('ios/Podfile'), /\$MLRN\.post_install/);
  });
}

async function checkShareExtension(context: TestContext): Promise<void> {
  await context.test('is a target that the app embeds', async () => {
    const project = await readProjectFile('ios/RestaurantList.xcodeproj/project.pbxproj');
    assert.match(project, /productType = "com\.apple\.product-type\.app-extension"/);
    assert.match(project, /expo-sharing-extension\.appex in Embed Foundation Extensions/);
  });

  await context.test("is in the app's app group", async () => {
    assert.deepEqual(
      await readPlist('ios/expo-sharing-extension/expo-sharing-extension.entitlements'),
      APP_GROUP_ENTITLEMENT,
    );
  });

  await context.test('accepts text, one link and ten images', async () => {
    const { NSExtension } = await readPlist('ios/expo-sharing-extension/Info.plist');
    assert.deepEqual((NSExtension as PlistObject).NSExtensionAttributes, {
      NSExtensionActivationRule: {
        NSExtensionActivationSupportsText: true,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        NSExtensionActivationSupportsImageWithMaxCount: 10,
      },
    });
  });
}

async function checkAndroidApp(context: TestContext): Promise<void> {
  const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');

  await context.test('opens share and invite links', () => {
    assert.match(manifest, /android:host="check\.example\.com" android:pathPrefix="\/s\/"/);
    assert.match(manifest, /android:host="check\.example\.com" android:pathPrefix="\/join\/"/);
  });

  await context.test('receives one or several shared items', () => {
    assert.match(manifest, /"android\.intent\.action\.SEND"/);
    assert.match(manifest, /"android\.intent\.action\.SEND_MULTIPLE"/);
  });
}

function readProjectFile(path: string): Promise<string> {
  return readFile(join(PROJECT_DIRECTORY, path), 'utf8');
}

async function readPlist(path: string): Promise<PlistObject> {
  return plist.parse(await readProjectFile(path)) as PlistObject;
}
