import type { Correction } from '@tabimikan/core';
import { createStyles, Sheet } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { CorrectionCard } from '../../../components/CorrectionCard';
import { useSetting } from '../../../state/settings/useSetting';
import { PRACTICE_STRINGS } from '../practice.strings';

const STRINGS = PRACTICE_STRINGS.correction;

interface CorrectionSheetProps {
  /** Null closes the sheet. */
  correction: Correction | null;
  onClose(): void;
}

export function CorrectionSheet({ correction, onClose }: CorrectionSheetProps): ReactElement {
  const styles = useStyles();
  const showRomaji = useSetting('showRomaji');
  return (
    <Sheet
      isOpen={correction !== null}
      onClose={onClose}
      title={STRINGS.title}
      actions={[{ label: STRINGS.close, onPress: onClose }]}
    >
      {correction && (
        <CorrectionCard correction={correction} showRomaji={showRomaji} style={styles.card} />
      )}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderColor: colors.border, borderWidth: 1 },
}));
