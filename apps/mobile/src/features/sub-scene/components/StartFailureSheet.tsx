import { POSE_IMAGES } from '@tabimikan/art';
import { Callout, Sheet, type ButtonAction } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { usePracticeAccess } from '../../../state/allowance/usePracticeAccess';
import { isRetryable, type StartFailure } from '../start-failure.rules';
import { SUB_SCENE_STRINGS as STRINGS } from '../sub-scene.strings';

interface StartFailureSheetProps {
  /** Null hides the sheet. */
  failure: StartFailure | null;
  isRetrying: boolean;
  onRetry: () => void;
  onPreview: () => void;
  onClose: () => void;
}

export function StartFailureSheet({
  failure,
  isRetrying,
  onRetry,
  onPreview,
  onClose,
}: StartFailureSheetProps): ReactElement {
  const isFree = usePracticeAccess().kind === 'free';
  const hasRetryFailed = failure?.isRepeated === true && !isRetrying;

  useEffect(() => {
    if (hasRetryFailed) AccessibilityInfo.announceForAccessibility(STRINGS.retryFailed);
  }, [hasRetryFailed]);

  if (failure === null) return <Sheet isOpen={false} onClose={onClose} />;

  const { title, message } = STRINGS.failures[failure.kind];
  const secondaryAction: ButtonAction = isRetryable(failure)
    ? { label: STRINGS.retry, isLoading: isRetrying, onPress: onRetry }
    : { label: STRINGS.dismiss, onPress: onClose };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      illustration={<Image source={POSE_IMAGES.offline} style={styles.illustration} />}
      title={title}
      message={isFree ? `${message}\n${STRINGS.allowanceKept}` : message}
      actionLayout="paired"
      actions={[
        { ...secondaryAction, variant: 'secondary' },
        { label: STRINGS.previewFirst, onPress: onPreview },
      ]}
    >
      {failure.isRepeated && (
        <Callout tone="danger" icon={WarningCircleIcon} message={STRINGS.retryFailed} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ illustration: { height: 148, width: 148 } });
