import { useFocusEffect } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCallback } from 'react';
import { useServices } from '../../data/app-provider';
import { usePlan } from '../../data/collection-hooks';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { showSuccessToast } from '../../ui/toast';
import { navigateBack } from '../navigation/back-button';
import { PremiumBenefits } from './premium-benefits';
import { StorePaywall } from './store-paywall';

export function PaywallScreen() {
  const { subscriptions } = useServices();
  const plan = usePlan();

  // Covers every way of getting Premium: a purchase, a restore, an approval or another device.
  useFocusEffect(
    useCallback(() => {
      if (plan !== 'premium') return;
      showSuccessToast('You have Premium');
      navigateBack();
    }, [plan]),
  );

  if (subscriptions) return <StorePaywall subscriptions={subscriptions} />;
  return (
    <Screen title="Premium">
      <ScrollContent>
        <PremiumBenefits />
        <Section>
          <EmptyState
            glyph={Smartphone}
            title="Subscribe on an iPhone"
            message="Sign in to Restaurant List on an iPhone and choose Get Premium in Profile. Premium then works here too."
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
