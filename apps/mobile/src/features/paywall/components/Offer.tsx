import type { ProductId } from '@tabimikan/core';
import { AppText, BottomBar, Button, ScreenHeader, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortLayout } from '../../../components/useIsShortLayout';
import type { StackParamList } from '../../../platform/routes';
import { usePracticeAccess } from '../../../state/allowance/usePracticeAccess';
import { useRestorePurchases } from '../../../state/entitlement/useRestorePurchases';
import { PAYWALL_STRINGS } from '../paywall.strings';
import { formatPeriodPrice } from '../plan.rules';
import { usePlans } from '../usePlans';
import { FooterLink } from './FooterLink';
import { OfferSummary } from './OfferSummary';
import { PlanList } from './PlanList';

interface OfferProps {
  isBuying: boolean;
  onBuy: (productId: ProductId) => void;
  onOpenDocument: (documentId: StackParamList['LegalDocument']['documentId']) => void;
  onClose: () => void;
}

export function Offer({ isBuying, onBuy, onOpenDocument, onClose }: OfferProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The header floats only where the content fits, so that no plan scrolls under its button.
  const isHeaderFloating = !useIsShortLayout();
  const access = usePracticeAccess();
  const plans = usePlans();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const isBusy = isBuying || isRestoring;
  const product = plans.kind === 'loaded' ? plans.selectedProduct : null;

  return (
    <>
      <ScreenHeader onClose={onClose} style={isHeaderFloating && styles.floatingHeader} />
      <ScrollView
        style={isHeaderFloating && { marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <OfferSummary
          freeSessionCount={access.kind === 'free' ? access.sessionCount : 0}
          plans={<PlanList plans={plans} isDisabled={isBusy} />}
        />
      </ScrollView>
      <BottomBar>
        {plans.kind !== 'unavailable' && (
          <AppText variant="label" color="textTertiary" align="center">
            {product
              ? PAYWALL_STRINGS.formatRenewalSummary(formatPeriodPrice(product))
              : PAYWALL_STRINGS.loadingPlans}
          </AppText>
        )}
        {plans.kind === 'unavailable' ? (
          <Button label={PAYWALL_STRINGS.reloadPlans} onPress={plans.reload} />
        ) : (
          <Button
            label={isBuying ? PAYWALL_STRINGS.buying : PAYWALL_STRINGS.buy}
            isLoading={isBuying}
            isDisabled={product === null || isRestoring}
            onPress={() => product && onBuy(product.productId)}
          />
        )}
        <View style={styles.links}>
          <FooterLink
            label={isRestoring ? PAYWALL_STRINGS.restoring : PAYWALL_STRINGS.restore}
            isDisabled={isBusy}
            onPress={restorePurchases}
          />
          <FooterLink label={PAYWALL_STRINGS.terms} onPress={() => onOpenDocument('terms')} />
          <FooterLink label={PAYWALL_STRINGS.privacy} onPress={() => onOpenDocument('privacy')} />
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  floatingHeader: { left: 0, position: 'absolute', top: 0, zIndex: 1 },
  content: { gap: SPACING.gap, padding: SPACING.gutter, paddingTop: SPACING.sm },
  links: {
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -SPACING.md,
    marginHorizontal: -SPACING.md,
    marginTop: -SPACING.sm,
  },
});
