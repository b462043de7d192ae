import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../text/AppText';
import { selectStyles } from '../theme/select-styles';
import type { ColorRole } from '../tokens/colors';
import { RADIUS, SPACING } from '../tokens/layout';
import { AppIcon, type IconComponent, type IconWeight } from './AppIcon';
import { Badge } from './Badge';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'muted', foreground: 'textPrimary' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
  surface: { background: 'surface', foreground: 'textPrimary' },
  text: { background: null, foreground: 'textSecondary' },
} as const satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

export interface ButtonProps extends Pick<
  PressableSurfaceProps,
  'style' | 'testID' | 'aria-label' | 'accessibilityHint'
> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconComponent;
  iconWeight?: IconWeight;
  /** The label of a badge after the button's label. */
  badge?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  iconWeight = 'fill',
  badge,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  const contentColor = isDisabled ? 'textTertiary' : foreground;
  const isLarge = size === 'large';

  return (
    <PressableSurface
      {...pressableProps}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      color={isDisabled && background !== null ? 'muted' : background}
      style={[selectStyles(styles, 'button', size), style]}
    >
      {isLoading && <Spinner color={contentColor} />}
      {!isLoading && icon && (
        <AppIcon icon={icon} size={isLarge ? 22 : 18} color={contentColor} weight={iconWeight} />
      )}
      <AppText
        variant={isLarge ? 'heading' : 'body'}
        weight="bold"
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {badge !== undefined && <Badge label={badge} tone="brand" />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  large: { borderRadius: RADIUS.button, gap: SPACING.sm, minHeight: 56 },
  small: { borderRadius: RADIUS.control, gap: SPACING.xs, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
