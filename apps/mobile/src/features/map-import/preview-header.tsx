import { MAX_PLACES_PER_IMPORT, type SkipReason } from '@restaurant-list/core/import-confirmation';
import type { ImportPlan } from '@restaurant-list/core/import-plan';
import type { MapSource } from '@restaurant-list/core/map-source';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Banner } from '../../ui/banner';
import { formatCount, joinDetails } from '../../ui/format';
import { Text } from '../../ui/text';

interface PreviewHeaderProps {
  source: MapSource;
  placeCount: number;
  plan: ImportPlan;
}

export function PreviewHeader({ source, placeCount, plan }: PreviewHeaderProps) {
  const countSkipped = (reason: SkipReason) =>
    plan.skipped.filter((row) => row.reason === reason).length;
  const savedCount = countSkipped('alreadySaved');
  return (
    <>
      <View>
        <Text role="heading" variant="title" numberOfLines={3}>
          {source.title}
        </Text>
        <Text color="secondaryText">
          {joinDetails(
            formatCount(placeCount, 'place'),
            savedCount > 0 && `${savedCount.toLocaleString()} already saved`,
          )}
        </Text>
      </View>
      {source.missingCount > 0 && (
        <Banner
          glyph={Info}
          message={`Google Maps didn't send ${formatCount(source.missingCount, 'more place')} that it counts in this list. Import it again later to get the rest.`}
        />
      )}
      <OverLimitBanner remainingCount={countSkipped('overLimit')} />
    </>
  );
}

export function OverLimitBanner({ remainingCount }: { remainingCount: number }) {
  if (remainingCount === 0) return null;
  return (
    <Banner
      glyph={Info}
      message={`One import adds up to ${formatCount(MAX_PLACES_PER_IMPORT, 'place')}. Import this again for the other ${remainingCount.toLocaleString()}.`}
    />
  );
}
