import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { OFFLINE_MESSAGE, useIsOnline } from '../../data/connectivity';
import type { Subscriptions } from '../../data/subscriptions';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Spinner } from '../../ui/spinner';
import { OfferPicker } from './offer-picker';
import { PremiumBenefits } from './premium-benefits';
import { PurchaseFooter } from './purchase-footer';
import { SubscriptionTerms } from './subscription-terms';
import { useOffers } from './use-offers';
import { useRestore } from './use-restore';

export function StorePaywall({ subscriptions }: { subscriptions: Subscriptions }) {
  const { data: offers = [], isFetching, refetch } = useOffers(subscriptions);
  const { data: hasStorePremium } = useQuery({
    queryKey: ['store', 'hasPremium'],
    queryFn: () => subscriptions.hasPremium(),
    refetchOnWindowFocus: false,
  });
  const restore = useRestore(subscriptions);
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const selectedOffer =
    offers.find(({ productId }) => productId === selectedProductId) ?? offers[0];

  return (
    <Screen
      title="Premium"
      footer={
        selectedOffer && <PurchaseFooter subscriptions={subscriptions} offer={selectedOffer} />
      }
    >
      <ScrollContent>
        <PremiumBenefits />
        {hasStorePremium && (
          <Banner
            glyph={Info}
            message="This Apple Account already has Premium. Restore it, or sign in to the account that bought it."
          />
        )}
        {selectedOffer ? (
          <OfferPicker
            offers={offers}
            selectedProductId={selectedOffer.productId}
            onSelect={setSelectedProductId}
          />
        ) : (
          <OffersPlaceholder isLoading={isFetching} onRetry={() => void refetch()} />
        )}
        <View>
          <Button
            label="Restore purchases"
            variant="plain"
            isLoading={restore.isPending}
            onPress={restore.mutate}
          />
          <SubscriptionTerms />
        </View>
      </ScrollContent>
    </Screen>
  );
}

function OffersPlaceholder({ isLoading, onRetry }: { isLoading: boolean; onRetry: () => void }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState glyph={WifiOff} title={OFFLINE_MESSAGE} message="Reconnect to see prices." />
    );
  }
  if (isLoading) return <Spinner size="large" />;
  return (
    <EmptyState
      glyph={CloudOff}
      title="Can't reach the App Store"
      message="Your plan hasn't changed."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
