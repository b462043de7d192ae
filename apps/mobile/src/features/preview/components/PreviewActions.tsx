import { STAGE_IMAGES } from '@tabimikan/art';
import { Button, PressableSurface, RADIUS, SPACING } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PREVIEW_STRINGS } from '../preview.strings';

interface PreviewActionsProps {
  onPractice: () => void;
  onOpenEgg: () => void;
}

export function PreviewActions({ onPractice, onOpenEgg }: PreviewActionsProps): ReactElement {
  return (
    <>
      <Button label={PREVIEW_STRINGS.startPractice} icon={ChatsCircleIcon} onPress={onPractice} />
      <PressableSurface
        aria-label={PREVIEW_STRINGS.egg.trigger}
        onPress={onOpenEgg}
        style={styles.eggTrigger}
      >
        <Image source={STAGE_IMAGES[4]} style={styles.mascot} />
      </PressableSurface>
    </>
  );
}

const styles = StyleSheet.create({
  eggTrigger: { alignSelf: 'center', borderRadius: RADIUS.full, padding: SPACING.xs },
  mascot: { height: 44, width: 44 },
});
