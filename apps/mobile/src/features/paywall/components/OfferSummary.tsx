import { POSE_IMAGES } from '@tabimikan/art';
import { AppIcon, AppText, Card, createStyles, RADIUS, SPACING } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PAYWALL_STRINGS } from '../paywall.strings';

const BENEFITS = [
  { icon: InfinityIcon, label: PAYWALL_STRINGS.benefits.unlimited },
  { icon: ArrowsClockwiseIcon, label: PAYWALL_STRINGS.benefits.repeat },
  { icon: DeviceMobileIcon, label: PAYWALL_STRINGS.benefits.restore },
];

/** Below this window height, the benefits would push the plans off the screen. */
const MIN_REGULAR_HEIGHT = 760;

interface OfferSummaryProps {
  freeSessionCount: number;
  plans: ReactNode;
}

export function OfferSummary({ freeSessionCount, plans }: OfferSummaryProps): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;

  return (
    <>
      <View style={styles.hero}>
        <Image source={POSE_IMAGES.travel} style={isCompact ? styles.smallPose : styles.pose} />
        <AppText role="heading" variant="display" align="center">
          {PAYWALL_STRINGS.title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {freeSessionCount > 0
            ? PAYWALL_STRINGS.freeSubtitle(freeSessionCount)
            : PAYWALL_STRINGS.lockedSubtitle}
        </AppText>
      </View>
      {isCompact && plans}
      <Card style={styles.benefits}>
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} style={styles.benefit}>
            <View style={styles.iconCircle}>
              <AppIcon icon={icon} size={18} color="brandText" weight="bold" />
            </View>
            <AppText style={styles.label}>{label}</AppText>
          </View>
        ))}
      </Card>
      {!isCompact && plans}
      <AppText variant="label" color="textTertiary" align="center">
        {PAYWALL_STRINGS.renewalTerms}
      </AppText>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { alignItems: 'center', gap: SPACING.xxs },
  pose: { height: 164, width: 164 },
  smallPose: { height: 96, width: 96 },
  benefits: { gap: SPACING.md },
  benefit: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  iconCircle: { backgroundColor: colors.brandTint, borderRadius: RADIUS.full, padding: 6 },
  label: { flex: 1 },
}));
