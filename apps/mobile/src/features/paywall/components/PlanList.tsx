import { PRODUCT_IDS } from '@tabimikan/core';
import { Callout, RADIUS, Skeleton, SPACING } from '@tabimikan/ui';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAYWALL_STRINGS } from '../paywall.strings';
import type { Plans } from '../usePlans';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface PlanListProps {
  plans: Plans;
  isDisabled: boolean;
}

export function PlanList({ plans, isDisabled }: PlanListProps): ReactElement {
  switch (plans.kind) {
    case 'loading':
      return (
        <View
          accessible
          role="progressbar"
          aria-label={PAYWALL_STRINGS.loadingPlans}
          style={styles.list}
        >
          {PRODUCT_IDS.map((productId) => (
            <Skeleton key={productId} height={PLAN_OPTION_HEIGHT} radius={RADIUS.card} />
          ))}
        </View>
      );
    case 'unavailable':
      return (
        <Callout
          role="alert"
          tone="danger"
          icon={WarningCircleIcon}
          {...PAYWALL_STRINGS.plansUnavailable}
        />
      );
    case 'loaded':
      return (
        <View role="radiogroup" aria-label={PAYWALL_STRINGS.planGroup} style={styles.list}>
          {plans.products.map((product) => (
            <PlanOption
              key={product.productId}
              product={product}
              isSelected={product === plans.selectedProduct}
              isDisabled={isDisabled}
              onSelect={() => plans.selectProduct(product.productId)}
            />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({ list: { gap: SPACING.gap } });
