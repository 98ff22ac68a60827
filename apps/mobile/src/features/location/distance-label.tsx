import { Text } from '../../ui/text';
import { DEVICE_DISTANCE_UNIT } from './distance-unit';
import { formatDistance } from './format-distance';

export function DistanceLabel({ distanceMeters }: { distanceMeters: number }) {
  return (
    <Text variant="footnote" color="secondaryText" align="right">
      {formatDistance(distanceMeters, DEVICE_DISTANCE_UNIT)}
    </Text>
  );
}
