import type { Product } from '../../platform/billing/store-client';
import { PAYWALL_STRINGS } from './paywall.strings';

const MONTHS_PER_YEAR = 12;

export function formatPeriodPrice({ productId, displayPrice }: Product): string {
  return PAYWALL_STRINGS.formatPeriodPrice(PAYWALL_STRINGS.plans[productId].period, displayPrice);
}

/** The yearly plan's note is its monthly equivalent, when the store gives an amount. */
export function getPlanNote({ productId, price, currency }: Product): string {
  if (productId !== 'unlimited.yearly' || price === null) {
    return PAYWALL_STRINGS.plans[productId].note;
  }
  const monthlyPrice = price / MONTHS_PER_YEAR;
  const formatter = new Intl.NumberFormat('zh-CN', {
    style: 'currency',
    currency,
    minimumFractionDigits: Number.isInteger(monthlyPrice) ? 0 : undefined,
  });
  return PAYWALL_STRINGS.formatMonthlyEquivalent(formatter.format(monthlyPrice));
}
