import { useToast } from '@tabimikan/ui';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../platform/services.context';
import { useRuntime } from '../runtime.context';
import { RESTORE_MESSAGES } from './entitlement.strings';

const TOAST_TONES = {
  restored: 'success',
  'nothing-to-restore': 'info',
  'store-unreachable': 'danger',
  'server-unreachable': 'danger',
} as const;

interface RestoreControls {
  isRestoring: boolean;
  /** Saves a restored entitlement, and reports the outcome in a toast. */
  restorePurchases: () => void;
}

export function useRestorePurchases(): RestoreControls {
  const { billing } = useServices();
  const { entitlement } = useRuntime();
  const { showToast } = useToast();
  const restoration = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess(outcome) {
      if (outcome.kind === 'cancelled') return;
      if (outcome.kind === 'restored') entitlement.saveEntitlement(outcome.entitlement);
      showToast({ message: RESTORE_MESSAGES[outcome.kind], tone: TOAST_TONES[outcome.kind] });
    },
  });
  return { isRestoring: restoration.isPending, restorePurchases: () => restoration.mutate() };
}
