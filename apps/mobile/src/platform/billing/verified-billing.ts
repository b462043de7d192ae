import type { Backend } from '../backend/backend.client';
import { createBilling, type Billing } from './billing';
import type { StoreClient } from './store-client';

/** Billing whose receipts the `checkEntitlement` callable verifies. */
export function createVerifiedBilling(storeClient: StoreClient, backend: Backend): Billing {
  return createBilling({
    storeClient,
    async checkEntitlement(receipts) {
      const response = await backend.call('checkEntitlement', { receipts });
      if (response.kind === 'failure') {
        throw new Error(`checkEntitlement failed with reason ${response.reason}`);
      }
      return response.output;
    },
  });
}
