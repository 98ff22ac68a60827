import { FREE_IMPORT_CAP, getCurrentImportCounter } from '@restaurant-list/core/plan';
import { usePlan, useUser } from '../../data/collection-hooks';
import { getDeviceTimeZone } from '../../data/time-zone';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

/** Reads the cached user, so the count also shows offline. */
export function ImportUsageRow() {
  const isPremium = usePlan() === 'premium';
  const { importsUsed } = getCurrentImportCounter(useUser(), new Date(), getDeviceTimeZone());
  const usage = isPremium ? `${importsUsed} · Unlimited` : `${importsUsed} of ${FREE_IMPORT_CAP}`;
  return (
    <Row title="Magic imports this month" trailing={<Text color="secondaryText">{usage}</Text>} />
  );
}
