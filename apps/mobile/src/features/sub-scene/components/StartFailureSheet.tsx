import { POSE_IMAGES } from '@tabimikan/art';
import { Sheet } from '@tabimikan/ui';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StartFailure } from '../start-failure.rules';
import { SUB_SCENE_STRINGS } from '../sub-scene.strings';

interface StartFailureSheetProps {
  /** Null hides the sheet. */
  failure: StartFailure | null;
  onRetry: () => void;
  onPreview: () => void;
  onClose: () => void;
}

export function StartFailureSheet({
  failure,
  onRetry,
  onPreview,
  onClose,
}: StartFailureSheetProps): ReactElement {
  const content = failure === null ? null : SUB_SCENE_STRINGS.failures[failure.kind];
  return (
    <Sheet
      isOpen={failure !== null}
      onClose={onClose}
      illustration={<Image source={POSE_IMAGES.offline} style={styles.illustration} />}
      title={content?.title}
      message={content?.message}
      actionLayout="paired"
      actions={[
        failure?.isRetryable
          ? { label: SUB_SCENE_STRINGS.retry, variant: 'secondary', onPress: onRetry }
          : { label: SUB_SCENE_STRINGS.dismiss, variant: 'secondary', onPress: onClose },
        { label: SUB_SCENE_STRINGS.previewFirst, onPress: onPreview },
      ]}
    />
  );
}

const styles = StyleSheet.create({ illustration: { height: 148, width: 148 } });
