import type { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/useColors';
import type { ColorRole } from '../tokens/colors';

/** Any Phosphor icon. */
export type IconComponent = typeof XIcon;
export type IconWeight = ComponentProps<IconComponent>['weight'];

interface AppIconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorRole;
  weight?: IconWeight;
}

/** A decorative icon, hidden from screen readers. */
export function AppIcon({
  icon: Icon,
  size = 22,
  color = 'textPrimary',
  weight = 'regular',
}: AppIconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Icon size={size} color={colors[color]} weight={weight} />
    </View>
  );
}
