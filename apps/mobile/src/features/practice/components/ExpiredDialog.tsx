import { Dialog } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { PRACTICE_STRINGS } from '../practice.strings';

export function ExpiredDialog({ onViewResult }: { onViewResult(): void }): ReactElement {
  return (
    <Dialog
      {...PRACTICE_STRINGS.expiredDialog}
      isOpen
      onClose={onViewResult}
      actions={[{ label: PRACTICE_STRINGS.viewResult, onPress: onViewResult }]}
    />
  );
}
