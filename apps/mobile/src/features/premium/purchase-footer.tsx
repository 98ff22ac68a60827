import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { OFFLINE_MESSAGE, useIsOnline } from '../../data/connectivity';
import type { Offer, Subscriptions } from '../../data/subscriptions';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { describeCharges, getPurchaseLabel } from './offer-text';
import { usePurchase } from './use-purchase';

interface PurchaseFooterProps {
  subscriptions: Subscriptions;
  offer: Offer;
}

export function PurchaseFooter({ subscriptions, offer }: PurchaseFooterProps) {
  const isOnline = useIsOnline();
  const { isBusy, notice, buyOffer, retryRecording } = usePurchase(subscriptions);
  const action = retryRecording
    ? { label: 'Retry', onPress: retryRecording }
    : { label: getPurchaseLabel(offer), onPress: () => buyOffer(offer) };
  return (
    <>
      {!isOnline && <Banner glyph={WifiOff} message={OFFLINE_MESSAGE} />}
      {notice !== undefined && <Banner glyph={Info} message={notice} />}
      <Button {...action} isLoading={isBusy} isDisabled={!isOnline} />
      <Text variant="footnote" color="secondaryText" align="center">
        {describeCharges(offer)}
      </Text>
    </>
  );
}
