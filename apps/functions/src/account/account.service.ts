import { CallableError } from '@tabimikan/core';
import { z } from 'zod';
import { HOUR_MS, type Clock } from '../clock';
import { getTombstonePath, getUserPath } from '../database/document-paths';
import type { DocumentStore } from '../database/document-store';
import { createPurchaseRepository } from '../entitlement/purchase.repository';

/** An ID token stays valid for up to one hour after its Auth user is deleted. */
const TOMBSTONE_TTL_MS = 2 * HOUR_MS;

const tombstoneSchema = z.object({ expiresAt: z.date() });

export interface AccountService {
  /** Deletes the documents, purchase link and Auth user of `uid`. Safe to repeat. */
  deleteUserData(uid: string): Promise<void>;
  /** Rejects with `account-deleted`, so that a deleted uid gets no new documents or allowance. */
  assertNotDeleted(uid: string): Promise<void>;
}

interface AccountDependencies {
  documentStore: DocumentStore;
  clock: Clock;
  deleteAuthUser(uid: string): Promise<void>;
}

export function createAccountService({
  documentStore,
  clock,
  deleteAuthUser,
}: AccountDependencies): AccountService {
  const purchases = createPurchaseRepository(documentStore);

  return {
    // Each step removes what the previous one needs, so this order lets a failed call be retried.
    async deleteUserData(uid) {
      const entitlement = await purchases.readEntitlement(uid);
      if (entitlement !== null) await purchases.unlinkInstall(uid, entitlement.purchaseHash);
      await documentStore.deleteRecursively(getUserPath(uid));
      await deleteAuthUser(uid);
      const expiresAt = new Date(clock.now().getTime() + TOMBSTONE_TTL_MS);
      await documentStore.update(getTombstonePath(uid), tombstoneSchema, () => ({ expiresAt }));
    },

    async assertNotDeleted(uid) {
      if ((await documentStore.read(getTombstonePath(uid), tombstoneSchema)) === null) return;
      throw new CallableError('account-deleted', 'The account of this ID token was deleted');
    },
  };
}
