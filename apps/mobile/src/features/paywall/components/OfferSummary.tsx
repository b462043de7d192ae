import { POSE_IMAGES } from '@tabimikan/art';
import { AppText, Card, SPACING } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircleMarker } from '../../../components/CircleMarker';
import { useIsShortLayout } from '../../../components/useIsShortLayout';
import { PAYWALL_STRINGS } from '../paywall.strings';

const BENEFITS = [
  { icon: InfinityIcon, label: PAYWALL_STRINGS.benefits.unlimited },
  { icon: ArrowsClockwiseIcon, label: PAYWALL_STRINGS.benefits.repeat },
  { icon: DeviceMobileIcon, label: PAYWALL_STRINGS.benefits.restore },
];

interface OfferSummaryProps {
  freeSessionCount: number;
  plans: ReactNode;
}

export function OfferSummary({ freeSessionCount, plans }: OfferSummaryProps): ReactElement {
  const isCompact = useIsShortLayout();

  return (
    <>
      <View style={styles.hero}>
        <Image
          aria-hidden
          source={POSE_IMAGES.travel}
          style={isCompact ? styles.smallPose : styles.pose}
        />
        <AppText role="heading" variant="display" align="center">
          {PAYWALL_STRINGS.title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {freeSessionCount > 0
            ? PAYWALL_STRINGS.formatFreeSubtitle(freeSessionCount)
            : PAYWALL_STRINGS.lockedSubtitle}
        </AppText>
      </View>
      {isCompact && plans}
      <Card style={styles.benefits}>
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} style={styles.benefit}>
            <CircleMarker content={icon} tone="brand" size={32} />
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

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.xxs },
  pose: { height: 164, width: 164 },
  smallPose: { height: 72, width: 72 },
  benefits: { gap: SPACING.md },
  benefit: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
