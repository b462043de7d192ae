import { isEntitled, type ProductId } from '@tabimikan/core';
import { useToast } from '@tabimikan/ui';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PurchaseOutcome } from '../../platform/billing/billing';
import { useServices } from '../../platform/services.context';
import { usePracticeAccess } from '../../state/allowance/usePracticeAccess';
import { useRuntime } from '../../state/runtime.context';
import { PAYWALL_STRINGS } from './paywall.strings';

/** `subscribed`: entitled before the Paywall opened. `activated`: entitled since. */
export type PurchaseStatus = 'pending' | 'unverified' | 'activated' | 'subscribed';

interface Purchase {
  /** Null while the plans are on offer. */
  status: PurchaseStatus | null;
  isBuying: boolean;
  isRechecking: boolean;
  buyProduct: (productId: ProductId) => void;
  recheckPurchase: () => void;
}

export function usePurchase(): Purchase {
  const { billing, clock } = useServices();
  const { entitlement, refreshEntitlement } = useRuntime();
  const { showToast, hideToast } = useToast();
  const isUnlimited = usePracticeAccess().kind === 'unlimited';
  const [wasUnlimited] = useState(isUnlimited);

  function handleOutcome(outcome: PurchaseOutcome): void {
    if (outcome.kind === 'purchased') entitlement.saveEntitlement(outcome.entitlement);
    if (outcome.kind === 'store-unreachable' || outcome.kind === 'server-unreachable') {
      showToast({ message: PAYWALL_STRINGS.purchaseErrors[outcome.kind], tone: 'danger' });
    }
  }

  const purchase = useMutation({
    mutationFn: (productId: ProductId) => billing.buy(productId),
    onMutate: hideToast,
    onSuccess: handleOutcome,
  });
  const recheck = useMutation({
    mutationFn: refreshEntitlement,
    onMutate: hideToast,
    onSuccess() {
      if (isEntitled(entitlement.getState().entitlement, clock.now())) return;
      showToast({ message: PAYWALL_STRINGS.stillWaiting });
    },
  });

  function getStatus(): PurchaseStatus | null {
    if (isUnlimited) return wasUnlimited ? 'subscribed' : 'activated';
    const outcomeKind = purchase.data?.kind;
    return outcomeKind === 'pending' || outcomeKind === 'unverified' ? outcomeKind : null;
  }

  return {
    status: getStatus(),
    isBuying: purchase.isPending,
    isRechecking: recheck.isPending,
    buyProduct: purchase.mutate,
    recheckPurchase: () => recheck.mutate(),
  };
}
