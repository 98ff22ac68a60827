import type { Cuisine } from '@restaurant-list/core/cuisine';
import { Image } from 'react-native';
import { CUISINE_IMAGES } from './cuisine-images';

export function CuisineIcon({ cuisine, size = 40 }: { cuisine: Cuisine; size?: number }) {
  return (
    <Image
      aria-hidden
      testID={`cuisine-icon-${cuisine}`}
      source={CUISINE_IMAGES[cuisine]}
      style={{ width: size, height: size }}
    />
  );
}
