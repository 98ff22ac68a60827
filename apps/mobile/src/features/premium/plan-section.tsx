import { FREE_IMPORT_CAP, FREE_LIST_CAP } from '@restaurant-list/core/plan';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import { Linking } from 'react-native';
import { useServices } from '../../data/app-provider';
import { usePlan, useUser } from '../../data/collection-hooks';
import type { Subscriptions } from '../../data/subscriptions';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { showErrorToast } from '../../ui/toast';
import { useRestore } from './use-restore';

const APPLE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function PlanSection() {
  const { subscriptions } = useServices();
  const { premiumUntil } = useUser();
  const plan = usePlan();
  return (
    <Section
      title="Plan"
      footer={subscriptions ? undefined : 'Subscribe or restore purchases in the iPhone app.'}
    >
      {plan === 'premium' && premiumUntil ? (
        <Row
          title="Premium"
          leading={<Icon glyph={Crown} color="tint" />}
          subtitle={`Active through ${formatExpiry(premiumUntil)}`}
        />
      ) : (
        <Row
          title="Free"
          leading={<Icon glyph={Tag} color="tint" />}
          subtitle={`${FREE_LIST_CAP} lists, and ${FREE_IMPORT_CAP} magic imports a month`}
        />
      )}
      {plan === 'free' && (
        <Row
          title="Get Premium"
          leading={<Icon glyph={Crown} color="tint" />}
          titleColor="tint"
          hasChevron
          onPress={() => router.push('/paywall')}
        />
      )}
      <Row
        title="Manage subscription"
        leading={<Icon glyph={CreditCard} color="tint" />}
        hasChevron
        onPress={() => void openManagement(subscriptions)}
      />
      {subscriptions && <RestoreRow subscriptions={subscriptions} />}
    </Section>
  );
}

function RestoreRow({ subscriptions }: { subscriptions: Subscriptions }) {
  const restore = useRestore(subscriptions);
  return (
    <Row
      title="Restore purchases"
      leading={<Icon glyph={RotateCcw} color="tint" />}
      trailing={restore.isPending && <Spinner />}
      onPress={restore.isPending ? undefined : restore.mutate}
    />
  );
}

async function openManagement(subscriptions: Subscriptions | null): Promise<void> {
  try {
    await (subscriptions
      ? subscriptions.openManagement()
      : Linking.openURL(APPLE_SUBSCRIPTIONS_URL));
  } catch {
    showErrorToast("Can't reach the App Store");
  }
}

function formatExpiry(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
