import type { Offer } from '../../data/subscriptions';
import { formatCount } from '../../ui/format';

const TERMS_BY_MONTH_COUNT: Record<number, { name: string; interval: string }> = {
  1: { name: 'Monthly', interval: 'a month' },
  3: { name: 'Quarterly', interval: 'every 3 months' },
  12: { name: 'Yearly', interval: 'a year' },
};

export function getTermName({ monthCount }: Offer): string {
  return TERMS_BY_MONTH_COUNT[monthCount]?.name ?? `${monthCount} months`;
}

export function describePrice({ displayPrice, monthCount }: Offer): string {
  const interval = TERMS_BY_MONTH_COUNT[monthCount]?.interval ?? `every ${monthCount} months`;
  return `${displayPrice} ${interval}`;
}

export function describeCharges(offer: Offer): string {
  const { trial } = offer;
  const trialText = trial ? `${formatCount(trial.unitCount, trial.unit)} free, then ` : '';
  return `${trialText}${describePrice(offer)}. Renews until you cancel.`;
}

export function getPurchaseLabel({ trial }: Offer): string {
  return trial ? `Start ${trial.unitCount}-${trial.unit} free trial` : 'Subscribe';
}

/** Compares `offer` with paying monthly. Rounds down, so that a saving is never overstated. */
export function describeSaving(offer: Offer, offers: Offer[]): string | undefined {
  const monthlyOffer = offers.find(({ monthCount }) => monthCount === 1);
  if (!monthlyOffer) return undefined;
  const fullPrice = monthlyOffer.price * offer.monthCount;
  const percentage = Math.floor((100 * (fullPrice - offer.price)) / fullPrice);
  return percentage > 0 ? `Save ${percentage}%` : undefined;
}
