import { Screen, type ButtonAction } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { Offer } from './components/Offer';
import { PurchaseNotice } from './components/PurchaseNotice';
import { PAYWALL_STRINGS } from './paywall.strings';
import { usePurchase } from './usePurchase';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { subSceneId } = route.params;
  const { status, isBuying, isRechecking, buyProduct, recheckPurchase } = usePurchase();

  function getNoticeAction(): ButtonAction {
    if (status === 'pending' || status === 'unverified') {
      return { label: PAYWALL_STRINGS.recheck, isLoading: isRechecking, onPress: recheckPurchase };
    }
    if (subSceneId === null) return { label: PAYWALL_STRINGS.done, onPress: navigation.goBack };
    return {
      label: PAYWALL_STRINGS.startPractice,
      onPress: () => navigation.popTo('SubScene', { subSceneId, shouldStart: true }),
    };
  }

  return (
    <Screen hasWarmGradient>
      {status === null ? (
        <Offer
          isBuying={isBuying}
          onBuy={buyProduct}
          onOpenDocument={(documentId) => navigation.navigate('LegalDocument', { documentId })}
          onClose={navigation.goBack}
        />
      ) : (
        <PurchaseNotice status={status} action={getNoticeAction()} onClose={navigation.goBack} />
      )}
    </Screen>
  );
}
