import { Callout, Dialog, ListRow } from '@tabimikan/ui';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { PRIVACY_STRINGS, PROFILE_STRINGS } from '../profile.strings';
import { useAccountDeletion } from '../useAccountDeletion';
import { DataEffects } from './DataEffects';

const STRINGS = PRIVACY_STRINGS.deletion;

export function DeleteAccountRow(): ReactElement {
  const { isDialogOpen, isDeleting, failure, openDialog, closeDialog, confirmDeletion } =
    useAccountDeletion();

  useEffect(() => {
    if (failure) AccessibilityInfo.announceForAccessibility(STRINGS.failures[failure].title);
  }, [failure]);

  return (
    <>
      <ListRow title={STRINGS.row} icon={TrashIcon} tone="danger" onPress={openDialog} />
      {failure ? (
        <Dialog
          isOpen={isDialogOpen}
          onClose={closeDialog}
          {...STRINGS.failures[failure]}
          actions={[
            { label: STRINGS.retry, variant: 'danger', onPress: confirmDeletion },
            { label: STRINGS.close, variant: 'secondary', onPress: closeDialog },
          ]}
        />
      ) : (
        <Dialog
          isOpen={isDialogOpen}
          onClose={closeDialog}
          title={STRINGS.title}
          message={STRINGS.message}
          actions={[
            {
              label: isDeleting ? STRINGS.deleting : STRINGS.confirm,
              variant: 'danger',
              isLoading: isDeleting,
              onPress: confirmDeletion,
            },
            {
              label: PROFILE_STRINGS.cancel,
              variant: 'secondary',
              isDisabled: isDeleting,
              onPress: closeDialog,
            },
          ]}
        >
          <DataEffects removed={STRINGS.removed} kept={STRINGS.kept} />
          <Callout tone="brand" title={STRINGS.billingTitle} message={STRINGS.billingMessage} />
        </Dialog>
      )}
    </>
  );
}
