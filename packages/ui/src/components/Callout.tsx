import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../text/AppText';
import { useColors } from '../theme/useColors';
import { type Tone, TONES } from '../tokens/colors';
import { RADIUS, SPACING } from '../tokens/layout';
import { AppIcon, type IconComponent } from './AppIcon';

interface CalloutProps extends ViewProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  trailing?: ReactNode;
}

/** A tinted note. `children` go under the message. */
export function Callout({
  tone = 'info',
  icon,
  title,
  message,
  trailing,
  children,
  style,
  ...viewProps
}: CalloutProps): ReactElement {
  const colors = useColors();
  const { text, tint } = TONES[tone];

  return (
    <View {...viewProps} style={[styles.callout, { backgroundColor: colors[tint] }, style]}>
      <View style={styles.main}>
        {icon && (
          <AppIcon icon={icon} size={title === undefined ? 18 : 22} color={text} weight="fill" />
        )}
        <View style={styles.content}>
          {title !== undefined && (
            <AppText weight="bold" color={text}>
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText variant="caption" color={text}>
              {message}
            </AppText>
          )}
          {children}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  main: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  content: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
});
