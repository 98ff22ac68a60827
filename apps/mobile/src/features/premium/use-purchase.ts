import { ApiError } from '@restaurant-list/core/api-error';
import { useMutation } from '@tanstack/react-query';
import { useUser } from '../../data/collection-hooks';
import type { Offer, Subscriptions } from '../../data/subscriptions';
import { useRecordTransaction } from './use-record-transaction';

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

  function getNotice(): string | undefined {
    if (payment.isError) return "The purchase didn't go through. Try again.";
    if (payment.data?.status === 'pending') {
      return 'Waiting for approval. Premium starts as soon as the purchase is approved.';
    }
    if (recording.error instanceof ApiError && recording.error.statusCode < 500)
      return recording.error.message;
    if (recording.isError)
      return "We couldn't confirm your purchase yet. Retrying won't charge you again.";
    if (recording.data === 'free')
      return 'That subscription has ended. Subscribe again to get Premium.';
    return undefined;
  }

  return {
    isBusy: payment.isPending || recording.isPending,
    notice: getNotice(),
    buyOffer: payment.mutate,
    retryRecording: recording.isError ? () => recording.mutate(recording.variables) : undefined,
  };
}
