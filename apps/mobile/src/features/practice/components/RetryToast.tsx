import { SPACING, Toast, type IconComponent } from '@tabimikan/ui';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FailureReason } from '../../../platform/backend/backend.client';
import { getFailureEffect } from '../../../state/sessions/session.rules';
import { getFailureMessage, PRACTICE_STRINGS } from '../practice.strings';
import type { TurnStatus } from '../useTurnSender';

const ICONS: Partial<Record<FailureReason, IconComponent>> = {
  timeout: ClockCountdownIcon,
  'model-timeout': ClockCountdownIcon,
  offline: WifiSlashIcon,
  'sign-in-failed': WifiSlashIcon,
};

interface RetryToastProps {
  status: TurnStatus;
  canRetry: boolean;
  onRetry(): void;
  /** The retry of the failure that aborted the session. */
  onRestart(): void;
}

/** It has no timer, and takes space above the composer so that it covers no message. */
export function RetryToast({
  status,
  canRetry,
  onRetry,
  onRestart,
}: RetryToastProps): ReactElement | null {
  const isAborted = status.kind === 'aborted' && getFailureEffect(status.reason) === 'counted';
  if (!canRetry && !isAborted) return null;

  const reason = 'reason' in status ? status.reason : null;
  return (
    <Toast
      message={reason === null ? PRACTICE_STRINGS.messages.restored : getFailureMessage(reason)}
      tone="danger"
      icon={reason === null ? undefined : ICONS[reason]}
      action={{ label: PRACTICE_STRINGS.retry, onPress: isAborted ? onRestart : onRetry }}
      style={styles.toast}
    />
  );
}

const styles = StyleSheet.create({
  toast: { marginBottom: SPACING.md, marginHorizontal: SPACING.lg },
});
