import { useToast } from '@tabimikan/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../platform/services.context';
import { deleteAccount, type DeletionOutcome } from '../../state/account/account.service';
import { useRuntime } from '../../state/runtime.context';
import { PRIVACY_STRINGS } from './profile.strings';
import { IDENTIFIERS_QUERY_KEY } from './useIdentifiers';

interface AccountDeletion {
  isDialogOpen: boolean;
  isDeleting: boolean;
  failure: Exclude<DeletionOutcome, 'deleted'> | null;
  openDialog: () => void;
  closeDialog: () => void;
  confirmDeletion: () => void;
}

export function useAccountDeletion(): AccountDeletion {
  const services = useServices();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services, runtime),
    onSuccess(outcome) {
      if (outcome !== 'deleted') return;
      setIsDialogOpen(false);
      showToast({ message: PRIVACY_STRINGS.deletion.done, tone: 'success' });
      void queryClient.resetQueries({ queryKey: IDENTIFIERS_QUERY_KEY });
    },
  });
  const outcome = deletion.isError ? 'unconfirmed' : (deletion.data ?? null);

  return {
    isDialogOpen,
    isDeleting: deletion.isPending,
    failure: outcome === 'deleted' ? null : outcome,
    openDialog() {
      deletion.reset();
      setIsDialogOpen(true);
    },
    // A request in flight cannot be cancelled, so the dialog stays until its outcome is known.
    closeDialog: () => setIsDialogOpen(deletion.isPending),
    confirmDeletion: () => deletion.mutate(),
  };
}
