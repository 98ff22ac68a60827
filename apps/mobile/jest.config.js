module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/setup.ts'],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // Vitest runs the `.test.ts` files, which do not need React Native.
  testMatch: ['**/*.test.tsx'],
  testTimeout: 120_000,
  // Most of a cold run is Babel, and parallel workers would each transform the same modules.
  maxWorkers: 1,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|standard-navigation|nitro-|burnt|lucide-|@shopify/flash-list|@maplibre))',
    '/node_modules/expo-router/build/',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
