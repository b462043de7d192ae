import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../theme/useColors';
import type { ColorRole } from '../tokens/colors';

/** Hidden from screen readers: the control or text beside it says what is loading. */
export function Spinner({ color = 'brandText' }: { color?: ColorRole }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
