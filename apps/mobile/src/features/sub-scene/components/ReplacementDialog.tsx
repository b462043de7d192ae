import { Dialog } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { SUB_SCENE_STRINGS } from '../sub-scene.strings';

const STRINGS = SUB_SCENE_STRINGS.replacement;

interface ReplacementDialogProps {
  /** The title of the active session. Null hides the dialog. */
  titleZh: string | null;
  onResume: () => void;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReplacementDialog({
  titleZh,
  onResume,
  onConfirm,
  onCancel,
}: ReplacementDialogProps): ReactElement {
  return (
    <Dialog
      isOpen={titleZh !== null}
      onClose={onCancel}
      title={STRINGS.title}
      message={titleZh === null ? undefined : STRINGS.formatMessage(titleZh)}
      actions={[
        { label: STRINGS.resume, onPress: onResume },
        { label: STRINGS.confirm, variant: 'danger', onPress: onConfirm },
        { label: STRINGS.cancel, variant: 'text', onPress: onCancel },
      ]}
    />
  );
}
