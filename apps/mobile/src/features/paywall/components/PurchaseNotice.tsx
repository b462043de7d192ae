import { POSE_IMAGES } from '@tabimikan/art';
import { BottomBar, ButtonGroup, EmptyState, ScreenHeader, type ButtonAction } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { Confetti } from '../../../components/mascot/Confetti';
import { PAYWALL_STRINGS } from '../paywall.strings';
import type { PurchaseStatus } from '../usePurchase';

const STATUS_IMAGES: Record<PurchaseStatus, number> = {
  pending: POSE_IMAGES.reading,
  unverified: POSE_IMAGES.offline,
  activated: POSE_IMAGES.cheer,
  subscribed: POSE_IMAGES.travel,
};

interface PurchaseNoticeProps {
  status: PurchaseStatus;
  action: ButtonAction;
  onClose: () => void;
}

export function PurchaseNotice({ status, action, onClose }: PurchaseNoticeProps): ReactElement {
  const { title, body } = PAYWALL_STRINGS.statuses[status];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScreenHeader onClose={onClose} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<Image source={STATUS_IMAGES[status]} style={styles.pose} />}
          title={title}
          body={body}
        />
      </ScrollView>
      <BottomBar isTransparent>
        <ButtonGroup actions={[action]} />
      </BottomBar>
      {status === 'activated' && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  pose: { height: 200, width: 200 },
});
