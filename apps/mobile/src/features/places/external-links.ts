import type { Coordinates } from '@restaurant-list/core/geo';
import type { PlaceRef } from '@restaurant-list/core/place';
import { Linking, Platform } from 'react-native';
import { showErrorToast } from '../../ui/toast';

export function getMapsUrl({ name, lat, lng }: PlaceRef): string {
  const label = encodeURIComponent(name);
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them unescaped.
  const geoLabel = label.replace(/[()]/g, '');
  return Platform.select({
    ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`,
    android: `geo:0,0?q=${lat},${lng}(${geoLabel})`,
    default: `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`,
  });
}

export function getDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** Datasets often omit the scheme. Prefixing one also neutralizes a scheme such as `javascript:`. */
export function getWebsiteUrl(website: string): string {
  return /^https?:\/\//i.test(website) ? website : `https://${website}`;
}

/** Uses the first number when `phone` holds several, separated by semicolons or commas. */
export function getPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[;,].*|[^\d+]/g, '')}`;
}

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showErrorToast("Couldn't open this", 'No app on this device can.'),
  );
}
