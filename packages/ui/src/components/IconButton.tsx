import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/useColors';
import type { ColorRole } from '../tokens/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../tokens/layout';
import { AppIcon, type IconComponent, type IconWeight } from './AppIcon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Spinner } from './Spinner';

const SMALL_CIRCLE_SIZE = 36;

const VARIANTS = {
  surface: { background: 'surface', foreground: 'textPrimary' },
  muted: { background: 'muted', foreground: 'textPrimary' },
  tint: { background: 'brandTint', foreground: 'brandText' },
  brand: { background: 'brand', foreground: 'onBrand' },
  plain: { background: null, foreground: 'textTertiary' },
} as const satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

interface IconButtonProps extends Pick<
  PressableSurfaceProps,
  'style' | 'testID' | 'accessibilityHint' | 'aria-selected' | 'aria-expanded'
> {
  icon: IconComponent;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `small` draws a smaller circle inside the same 44×44 target. */
  size?: 'regular' | 'small';
  iconColor?: ColorRole;
  iconWeight?: IconWeight;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 'regular',
  iconColor,
  iconWeight,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const circleColor = isDisabled && background !== null ? 'muted' : background;
  const contentColor = isDisabled ? 'textTertiary' : (iconColor ?? foreground);
  const isSmall = size === 'small';

  return (
    <PressableSurface
      {...pressableProps}
      onPress={() => onPress()}
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      color={isSmall ? null : circleColor}
      pressedColor={isSmall && circleColor ? circleColor : undefined}
      style={[styles.target, style]}
    >
      <View
        style={[styles.circle, isSmall && circleColor && { backgroundColor: colors[circleColor] }]}
      >
        {isLoading ? (
          <Spinner color={contentColor} />
        ) : (
          <AppIcon icon={icon} size={isSmall ? 20 : 22} color={contentColor} weight={iconWeight} />
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  circle: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    height: SMALL_CIRCLE_SIZE,
    justifyContent: 'center',
    width: SMALL_CIRCLE_SIZE,
  },
});
