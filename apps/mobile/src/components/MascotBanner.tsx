import { POSE_IMAGES } from '@tabimikan/art';
import { AppText, Button, RADIUS, SPACING, useColors, type ButtonAction } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Above this scale, the text needs the width of the image. */
const MAX_ILLUSTRATED_FONT_SCALE = 1.5;

interface MascotBannerProps {
  pose: keyof typeof POSE_IMAGES;
  title: string;
  detail: string;
  action: ButtonAction | null;
}

export function MascotBanner({ pose, title, detail, action }: MascotBannerProps): ReactElement {
  const { warmGradient } = useColors();
  const { fontScale } = useWindowDimensions();

  return (
    <LinearGradient colors={warmGradient} start={[0, 0]} end={[1, 0]} style={styles.banner}>
      <View style={styles.summary}>
        {fontScale <= MAX_ILLUSTRATED_FONT_SCALE && (
          <Image aria-hidden source={POSE_IMAGES[pose]} style={styles.image} />
        )}
        <View accessible style={styles.labels}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} size="small" style={styles.action} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.md,
    rowGap: SPACING.sm,
  },
  // It takes all spare width, so the button grows only when it wraps onto a row of its own.
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1000,
    flexShrink: 1,
    gap: SPACING.sm,
  },
  image: { height: 72, marginLeft: -SPACING.xs, width: 72 },
  labels: { flexShrink: 1 },
  action: { flexGrow: 1 },
});
