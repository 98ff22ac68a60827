import { SKIP_REASONS, type ImportSummary } from '@restaurant-list/core/import-confirmation';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useMemo } from 'react';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { GroupedList } from './grouped-list';
import { OverLimitBanner } from './preview-header';
import { SKIP_REASON_TITLES } from './skip-reason-titles';

export function SummaryScreen({ summary }: { summary: ImportSummary }) {
  const { importedCount, skippedCount, skipped, listIds, omittedListNames } = summary;
  const groups = useMemo(
    () =>
      SKIP_REASONS.map((reason) => ({
        title: SKIP_REASON_TITLES[reason],
        items: skipped.filter((row) => row.reason === reason),
      })),
    [skipped],
  );
  const overLimitCount = skipped.filter(({ reason }) => reason === 'overLimit').length;

  return (
    <Screen
      title="Import"
      footer={
        <>
          <Button label="Show on map" onPress={() => router.dismissTo('/')} />
          {listIds.length === 1 && (
            <Button
              label="Open list"
              variant="secondary"
              onPress={() => router.replace(`/list/${listIds[0]}`)}
            />
          )}
        </>
      }
    >
      <GroupedList
        header={
          <>
            <EmptyState
              glyph={Check}
              title={`${formatCount(importedCount, 'place')} imported`}
              message={
                skippedCount > 0 ? `${skippedCount.toLocaleString()} skipped` : 'None skipped'
              }
            />
            <OverLimitBanner remainingCount={overLimitCount} />
            {omittedListNames.length > 0 && (
              <Banner
                glyph={Info}
                message={`The free plan had no room for ${omittedListNames.join(', ')}. Those places are on your map.`}
              />
            )}
          </>
        }
        groups={groups}
        renderItem={({ name }) => <Row title={name} />}
      />
    </Screen>
  );
}
