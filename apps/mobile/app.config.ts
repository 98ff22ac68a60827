import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Restaurant List',
  slug: 'restaurant-list',
  scheme: 'restaurantlist',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
