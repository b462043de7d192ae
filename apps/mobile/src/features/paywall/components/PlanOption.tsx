import {
  AppIcon,
  AppText,
  createStyles,
  NumberText,
  PressableSurface,
  RADIUS,
  selectStyles,
  SPACING,
} from '@tabimikan/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Product } from '../../../platform/billing/store-client';
import { PAYWALL_STRINGS } from '../paywall.strings';
import { formatPeriodPrice, getPlanNote } from '../plan.rules';

export const PLAN_OPTION_HEIGHT = 74;

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  product,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const { name, period } = PAYWALL_STRINGS.plans[product.productId];
  const note = getPlanNote(product);

  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, formatPeriodPrice(product), note].join('，')}
      color="surface"
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={selectStyles(styles, 'option', { selected: isSelected })}
    >
      {isSelected ? (
        <AppIcon icon={CheckCircleIcon} size={24} color="brand" weight="fill" />
      ) : (
        <AppIcon icon={CircleIcon} size={24} color="textTertiary" />
      )}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        </View>
        <NumberText>
          {product.displayPrice}
          <AppText variant="caption" color="textTertiary">{` / ${period}`}</AppText>
        </NumberText>
      </View>
    </PressableSurface>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    alignItems: 'center',
    borderColor: colors.surface,
    borderCurve: 'continuous',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  selected: { borderColor: colors.brand },
  content: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  labels: { flexGrow: 1, flexShrink: 1 },
}));
