import { BottomBar, Button, ScreenHeader, type ButtonAction } from '@tabimikan/ui';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmptyPage } from '../../../components/EmptyPage';
import { Confetti } from '../../../components/mascot/Confetti';
import { PAYWALL_STRINGS } from '../paywall.strings';
import type { PurchaseStatus } from '../usePurchase';

const STATUS_POSES = {
  pending: 'reading',
  unverified: 'offline',
  activated: 'cheer',
  subscribed: 'travel',
} as const;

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
      <EmptyPage pose={STATUS_POSES[status]} title={title} body={body} />
      <BottomBar isTransparent>
        <Button {...action} />
      </BottomBar>
      {status === 'activated' && <Confetti />}
    </>
  );
}
