import { getUserPath } from '../database/document-paths';
import type { DocumentStore } from '../database/document-store';
import { createPurchaseRepository } from '../entitlement/purchase.repository';

interface AccountService {
  /** Deletes the documents, purchase link and Auth user of `uid`. Safe to repeat. */
  deleteUserData(uid: string): Promise<void>;
}

interface AccountDependencies {
  documentStore: DocumentStore;
  deleteAuthUser(uid: string): Promise<void>;
}

export function createAccountService({
  documentStore,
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
    },
  };
}
