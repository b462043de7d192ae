import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../theme/useColors';
import type { ColorRole } from '../tokens/colors';
import { RADIUS, SPACING } from '../tokens/layout';
import { PressableSurface } from './PressableSurface';

interface CardProps extends ViewProps {
  onPress?: () => void;
  color?: ColorRole;
  /** Set to false for rows that carry their own padding, such as ListRow. */
  hasPadding?: boolean;
}

export function Card({
  onPress,
  color = 'surface',
  hasPadding = true,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [styles.card, hasPadding ? styles.padded : styles.clipped];

  return onPress ? (
    <PressableSurface
      {...viewProps}
      onPress={() => onPress()}
      color={color}
      style={[cardStyle, style]}
    />
  ) : (
    <View {...viewProps} style={[cardStyle, { backgroundColor: colors[color] }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderCurve: 'continuous', borderRadius: RADIUS.card },
  padded: { padding: SPACING.card },
  clipped: { overflow: 'hidden' },
});
