import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme/useColors';
import type { ColorRole } from '../tokens/colors';

interface SpinnerProps {
  /** What is loading. Without it the spinner is hidden from screen readers. */
  label?: string;
  size?: 'small' | 'large';
  color?: ColorRole;
}

export function Spinner({
  label,
  size = 'small',
  color = 'brandText',
}: SpinnerProps): ReactElement {
  const colors = useColors();
  const hasLabel = label !== undefined;
  return (
    <ActivityIndicator
      accessible={hasLabel}
      role="progressbar"
      aria-label={label}
      aria-hidden={!hasLabel}
      size={size}
      color={colors[color]}
    />
  );
}
