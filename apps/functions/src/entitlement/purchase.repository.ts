import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { entitlementSchema, receiptSchema, type Entitlement, type Receipt } from '@tabimikan/core';
import { z } from 'zod';
import { getUserPath } from '../database/document-paths';
import type { DocumentStore } from '../database/document-store';

const MAX_INSTALL_COUNT = 5;

const storedEntitlementSchema = entitlementSchema.extend({ purchaseHash: z.string() });
const userSchema = z.object({ entitlement: storedEntitlementSchema.nullish() });

const purchaseDocumentSchema = z.object({
  /** Null once no install uses the purchase. */
  purchase: z.object({ store: receiptSchema.shape.store, purchaseId: z.string() }).nullable(),
  /** The installs that the purchase serves, most recent first. */
  uids: z.array(z.string()),
  isReplaced: z.boolean(),
});

type StoredEntitlement = z.infer<typeof storedEntitlementSchema>;

export interface Purchase {
  store: Receipt['store'];
  purchaseId: string;
}

export interface PurchaseRepository {
  readEntitlement(uid: string): Promise<StoredEntitlement | null>;
  saveEntitlement(uid: string, entitlement: StoredEntitlement): Promise<void>;
  /** Writes nothing if a purchase or an account deletion has changed `previous` meanwhile. */
  saveRefreshedEntitlement(
    uid: string,
    previous: StoredEntitlement,
    entitlement: Entitlement,
  ): Promise<void>;
  /** Returns null when the purchase no longer serves `uid`. */
  readLinkedPurchase(uid: string, purchaseHash: string): Promise<Purchase | null>;
  /** Makes `uid` the purchase's most recent install, and evicts the sixth. */
  linkInstall(uid: string, purchase: Purchase): Promise<void>;
  unlinkInstall(uid: string, purchaseHash: string): Promise<void>;
  isReplaced(purchase: Purchase): Promise<boolean>;
  markReplaced(purchase: Purchase): Promise<void>;
}

export function hashPurchase({ store, purchaseId }: Purchase): string {
  return createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');
}

function getPurchasePath(purchaseHash: string): string {
  return `purchases/${purchaseHash}`;
}

export function createPurchaseRepository(documentStore: DocumentStore): PurchaseRepository {
  return {
    async readEntitlement(uid) {
      const user = await documentStore.read(getUserPath(uid), userSchema);
      return user?.entitlement ?? null;
    },

    async saveEntitlement(uid, entitlement) {
      await documentStore.update(getUserPath(uid), userSchema, () => ({ entitlement }));
    },

    async saveRefreshedEntitlement(uid, previous, entitlement) {
      await documentStore.update(getUserPath(uid), userSchema, (current) =>
        isDeepStrictEqual(current?.entitlement, previous)
          ? { entitlement: { ...previous, ...entitlement } }
          : null,
      );
    },

    async readLinkedPurchase(uid, purchaseHash) {
      const path = getPurchasePath(purchaseHash);
      const document = await documentStore.read(path, purchaseDocumentSchema);
      return document?.uids.includes(uid) ? document.purchase : null;
    },

    async linkInstall(uid, purchase) {
      const path = getPurchasePath(hashPurchase(purchase));
      await documentStore.update(path, purchaseDocumentSchema, (current) => {
        if (current?.isReplaced || current?.uids[0] === uid) return current;
        const uids = [...new Set([uid, ...(current?.uids ?? [])])].slice(0, MAX_INSTALL_COUNT);
        return { purchase, uids, isReplaced: false };
      });
    },

    async unlinkInstall(uid, purchaseHash) {
      const path = getPurchasePath(purchaseHash);
      await documentStore.update(path, purchaseDocumentSchema, (current) => {
        if (!current?.uids.includes(uid)) return current;
        const uids = current.uids.filter((linkedUid) => linkedUid !== uid);
        return { ...current, uids, purchase: uids.length > 0 ? current.purchase : null };
      });
    },

    async isReplaced(purchase) {
      const path = getPurchasePath(hashPurchase(purchase));
      return (await documentStore.read(path, purchaseDocumentSchema))?.isReplaced ?? false;
    },

    async markReplaced(purchase) {
      const path = getPurchasePath(hashPurchase(purchase));
      await documentStore.update(path, purchaseDocumentSchema, (current) =>
        current?.isReplaced ? current : { purchase: null, uids: [], isReplaced: true },
      );
    },
  };
}
