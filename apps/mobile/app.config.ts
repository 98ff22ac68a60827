import type { ExpoConfig } from 'expo/config';

const RELEASE_VARIABLES = [
  'APPLE_BUNDLE_ID',
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_PRODUCT_IDS',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
];
const DEFAULT_APP_ID = 'com.example.restaurantlist';

const missingVariables = RELEASE_VARIABLES.filter((name) => !process.env[name]);
if (process.env.EAS_BUILD_PROFILE === 'production' && missingVariables.length > 0) {
  throw new Error(`A production build requires ${missingVariables.join(', ')}`);
}

const bundleIdentifier = process.env.APPLE_BUNDLE_ID || DEFAULT_APP_ID;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// iOS and Android verify app links over HTTPS only.
const appLinkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Restaurant List',
  slug: 'restaurant-list',
  version: '1.0.0',
  scheme: 'restaurantlist',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: { light: './assets/app/icon.png', dark: './assets/app/mark-dark.png' },
    usesAppleSignIn: true,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryUsageDescription: 'Choose screenshots to find the restaurants in them.',
      // App Store Connect requires this text because the picker library links the camera API.
      NSCameraUsageDescription: 'Photograph a recommendation to find the restaurants in it.',
    },
  },
  android: {
    package: process.env.ANDROID_PACKAGE || DEFAULT_APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/adaptive-icon.png',
      backgroundColor: '#B93C0B',
    },
    // expo-iap adds this permission, but Premium is sold on iOS only.
    blockedPermissions: ['com.android.vending.BILLING'],
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/s/', '/join/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/app/favicon.png' },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-iap',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'See which of your saved places are near you, and find nearby restaurants first.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${bundleIdentifier}`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: 10,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['text/plain', 'image/*'],
          multipleShareMimeTypes: ['image/*'],
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/app/mark-light.png',
        imageWidth: 180,
        backgroundColor: '#F5F2F0',
        dark: { image: './assets/app/mark-dark.png', backgroundColor: '#141110' },
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
