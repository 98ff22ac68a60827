import { FREE_IMPORT_CAP, FREE_LIST_CAP } from '@restaurant-list/core/plan';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { useServices } from '../../data/app-provider';
import { usePlan, useUser } from '../../data/collection-hooks';
import type { Subscriptions } from '../../data/subscriptions';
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
        <Row title="Premium" subtitle={`Active through ${formatExpiry(premiumUntil)}`} />
      ) : (
        <Row
          title="Free"
          subtitle={`${FREE_LIST_CAP} lists, and ${FREE_IMPORT_CAP} magic imports a month`}
        />
      )}
      {plan === 'free' && (
        <Row
          title="Get Premium"
          titleColor="tint"
          hasChevron
          onPress={() => router.push('/paywall')}
        />
      )}
      <Row
        title="Manage subscription"
        hasChevron
        onPress={() => void openManagement(subscriptions)}
      />
      {subscriptions && <RestoreRow subscriptions={subscriptions} />}
    </Section>
  );
}

function RestoreRow({ subscriptions }: { subscriptions: Subscriptions }) {
  const restore = useRestore(subscriptions);
  if (restore.isPending) return <Row title="Restoring purchases" trailing={<Spinner />} />;
  return <Row title="Restore purchases" onPress={restore.mutate} />;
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
