import { FREE_IMPORT_CAP, getCurrentImportCounter } from '@restaurant-list/core/plan';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { usePlan, useUser } from '../../data/collection-hooks';
import { getDeviceTimeZone } from '../../data/time-zone';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';

/** Reads the cached user, so the count also shows offline. */
export function ImportUsageRow() {
  const isPremium = usePlan() === 'premium';
  const { importsUsed } = getCurrentImportCounter(useUser(), new Date(), getDeviceTimeZone());
  const usage = isPremium
    ? `${importsUsed} used this month · no limit`
    : `${importsUsed} of ${FREE_IMPORT_CAP} used this month`;
  return (
    <Row title="Magic imports" subtitle={usage} leading={<Icon glyph={Sparkles} color="tint" />} />
  );
}
