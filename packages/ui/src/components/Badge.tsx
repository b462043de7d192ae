import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../text/AppText';
import { useColors } from '../theme/useColors';
import { type Tone, TONES } from '../tokens/colors';
import { RADIUS, SPACING } from '../tokens/layout';
import { AppIcon, type IconComponent, type IconWeight } from './AppIcon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  iconWeight?: IconWeight;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  iconWeight = 'bold',
  style,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const { text, tint } = TONES[tone];
  return (
    // The outer row keeps the badge at its content size in both a row and a column parent.
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
        {icon && <AppIcon icon={icon} size={13} color={text} weight={iconWeight} />}
        <AppText variant="label" weight="bold" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexDirection: 'row' },
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.badge,
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
