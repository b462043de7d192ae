import { isEntitled, PRODUCT_IDS, type Entitlement } from '@tabimikan/core';
import { useToast, type ButtonAction } from '@tabimikan/ui';
import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { useStore } from 'zustand';
import { useClockValue, useServices } from '../../platform/services.context';
import { usePracticeAccess } from '../../state/allowance/usePracticeAccess';
import { useRuntime } from '../../state/runtime.context';
import { PROFILE_STRINGS } from './profile.strings';

const STRINGS = PROFILE_STRINGS.subscription;

interface SubscriptionSummary {
  title: string;
  detail: string;
  action: ButtonAction;
}

function getPlanTitle(entitlement: Entitlement): string {
  const productId = PRODUCT_IDS.find((id) => id === entitlement.productId);
  return productId ? STRINGS.planTitles[productId] : STRINGS.activeTitle;
}

function getExpiryDetail(expiresAt: string | null, now: Date): string {
  if (expiresAt === null || new Date(expiresAt) <= now) return STRINGS.renewalDetail;
  return STRINGS.formatExpiryDetail(lightFormat(expiresAt, STRINGS.dateFormat));
}

export function useSubscriptionSummary(onSubscribe: () => void): SubscriptionSummary {
  const { billing, clock } = useServices();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const { entitlement } = useStore(runtime.entitlement);
  const isUnlimited = usePracticeAccess().kind === 'unlimited';
  const expiryDetail = useClockValue((now) => getExpiryDetail(entitlement?.expiresAt ?? null, now));
  const recheck = useMutation({
    mutationFn: runtime.refreshEntitlement,
    onSuccess() {
      const latest = runtime.entitlement.getState().entitlement;
      const isStale = latest?.active && !isEntitled(latest, clock.now());
      if (isStale) showToast({ message: STRINGS.recheckFailed, tone: 'danger' });
    },
  });
  const management = useMutation({
    mutationFn: (productId: string | null) => billing.openSubscriptionManagement(productId),
    onError: () => showToast({ message: STRINGS.manageFailed, tone: 'danger' }),
  });

  if (!entitlement?.active) {
    return {
      title: STRINGS.freeTitle,
      detail: STRINGS.freeDetail,
      action: { label: STRINGS.subscribe, onPress: onSubscribe },
    };
  }
  if (!isUnlimited) {
    return {
      title: STRINGS.staleTitle,
      detail: STRINGS.staleDetail,
      action: { label: STRINGS.recheck, isLoading: recheck.isPending, onPress: recheck.mutate },
    };
  }
  return {
    title: getPlanTitle(entitlement),
    detail: expiryDetail,
    action: {
      label: STRINGS.manage,
      onPress: () => management.mutate(entitlement.productId),
    },
  };
}
