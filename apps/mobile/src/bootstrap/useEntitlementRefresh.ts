import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Runtime } from '../state/runtime';

/** Runs at launch and on each return to the foreground. The first call also signs the user in. */
export function useEntitlementRefresh({ refreshEntitlement }: Runtime): void {
  useEffect(() => {
    void refreshEntitlement();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refreshEntitlement();
    });
    return () => subscription.remove();
  }, [refreshEntitlement]);
}
