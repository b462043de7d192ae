import { STAGE_IMAGES } from '@tabimikan/art';
import { Dialog, ListRow, useToast } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../../state/runtime.context';
import { PROFILE_STRINGS } from '../profile.strings';
import { DataEffects } from './DataEffects';

const STRINGS = PROFILE_STRINGS.reset;

export function ResetProgressRow(): ReactElement {
  const { resetProgress } = useRuntime();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function confirmReset(): void {
    resetProgress();
    closeDialog();
    showToast({ message: STRINGS.done, tone: 'success' });
  }

  return (
    <>
      <ListRow
        title={STRINGS.row}
        icon={TrashIcon}
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        onClose={closeDialog}
        illustration={<Image aria-hidden source={STAGE_IMAGES[0]} style={styles.seed} />}
        title={STRINGS.title}
        message={STRINGS.message}
        actions={[
          { label: STRINGS.confirm, variant: 'danger', onPress: confirmReset },
          { label: PROFILE_STRINGS.cancel, variant: 'secondary', onPress: closeDialog },
        ]}
      >
        <DataEffects removed={STRINGS.removed} kept={STRINGS.kept} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ seed: { height: 120, width: 120 } });
