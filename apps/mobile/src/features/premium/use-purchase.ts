import { useMutation } from '@tanstack/react-query';
import { isRefusal } from '../../data/api-client';
import { useUser } from '../../data/collection-hooks';
import type { Offer, Subscriptions } from '../../data/subscriptions';
import { useRecordTransaction } from './use-record-transaction';

const NOTICES = {
  failed: "The purchase didn't go through. Try again.",
  pending: 'Waiting for approval. Premium starts as soon as the purchase is approved.',
  unconfirmed: "We couldn't confirm your purchase yet. Retrying won't charge you again.",
  expired: 'That subscription has ended. Subscribe again to get Premium.',
};

interface Purchase {
  isBusy: boolean;
  /** What to tell the user when the last attempt did not end in Premium. */
  notice: string | undefined;
  buyOffer: (offer: Offer) => void;
  /** Defined when the user has paid but the server has not recorded it. It never charges again. */
  retryRecording: (() => void) | undefined;
}

export function usePurchase(subscriptions: Subscriptions): Purchase {
  const user = useUser();
  const recording = useMutation({ mutationFn: useRecordTransaction() });
  const payment = useMutation({
    mutationFn: ({ productId }: Offer) => subscriptions.purchase(productId, user.id),
    onMutate: () => recording.reset(),
    onSuccess(result) {
      if (result.status === 'purchased') recording.mutate(result.transaction);
    },
  });

  const isUnconfirmed = recording.isError && !isRefusal(recording.error);

  function getNotice(): string | undefined {
    if (payment.isError) return NOTICES.failed;
    if (payment.data?.status === 'pending') return NOTICES.pending;
    if (isUnconfirmed) return NOTICES.unconfirmed;
    if (recording.data === 'free') return NOTICES.expired;
    return recording.error?.message;
  }

  return {
    isBusy: payment.isPending || recording.isPending,
    notice: getNotice(),
    buyOffer: payment.mutate,
    retryRecording: isUnconfirmed ? () => recording.mutate(recording.variables) : undefined,
  };
}
