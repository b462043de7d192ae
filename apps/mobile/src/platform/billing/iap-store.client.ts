import { PRODUCT_IDS, type ProductId } from '@tabimikan/core';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { PaymentOutcome, Product, StoreClient, StoreTransaction } from './store-client';

interface Offer {
  product: Product;
  /** Selects the base plan on Google Play; null on the App Store. */
  offerToken: string | null;
}

/** Google Play answers `AlreadyOwned` while an earlier payment for the product is outstanding. */
const pendingErrorSchema = z.object({
  code: z.enum([ErrorCode.DeferredPayment, ErrorCode.Pending, ErrorCode.AlreadyOwned]),
});

export function createIapStoreClient(): StoreClient {
  return {
    getProducts: async () => (await fetchOffers()).map(({ product }) => product),
    requestPayment,
    getTransactions,
    syncTransactions,
    openSubscriptionManagement: async (productId) => {
      await connectToStore();
      await deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}

/** Runs before every operation: Google Play drops idle connections, and an open one is reused. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

async function fetchOffers(): Promise<Offer[]> {
  await connectToStore();
  const storeProducts = (await fetchProducts({ skus: [...PRODUCT_IDS], type: 'subs' })) ?? [];

  return PRODUCT_IDS.flatMap((productId): Offer[] => {
    const storeProduct = storeProducts.find(({ id }) => id === productId);
    if (storeProduct?.type !== 'subs') return [];
    const { currency } = storeProduct;
    if (storeProduct.platform === 'ios') {
      const { displayPrice, price = null } = storeProduct;
      return [{ product: { productId, displayPrice, price, currency }, offerToken: null }];
    }

    // Trials and discounts add pricing phases, so the base plan is the offer with only one.
    const basePlan = storeProduct.subscriptionOffers.find(
      (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    if (!basePlan?.offerTokenAndroid) return [];
    const { displayPrice, price, offerTokenAndroid: offerToken } = basePlan;
    return [{ product: { productId, displayPrice, price, currency }, offerToken }];
  });
}

async function requestPayment(productId: ProductId): Promise<PaymentOutcome> {
  const offer = (await fetchOffers()).find(({ product }) => product.productId === productId);
  if (offer === undefined) throw new Error(`The store does not list productId ${productId}`);

  try {
    const [transaction] = toTransactions(await waitForPurchase(offer), { hasEnded: false });
    return transaction ? { kind: 'paid', transaction } : { kind: 'pending' };
  } catch (error) {
    if (isUserCancelledError(error)) return { kind: 'cancelled' };
    if (pendingErrorSchema.safeParse(error).success) return { kind: 'pending' };
    throw error;
  }
}

/** The outcome arrives through a listener, through the promise, or through both. */
function waitForPurchase({ product: { productId: sku }, offerToken }: Offer): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];

  return new Promise<Purchase>((resolve, reject) => {
    const handlePurchase = (purchase: Purchase | null): void => {
      if (purchase?.productId === sku) resolve(purchase);
    };
    listeners.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));

    const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
    requestPurchase({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    }).then((result) => [result].flat().forEach(handlePurchase), reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function getTransactions(): Promise<StoreTransaction[]> {
  await connectToStore();
  const currentPurchases = await getAvailablePurchases();
  const unfinishedPurchases = Platform.OS === 'ios' ? await getPendingTransactionsIOS() : [];
  const endedPurchases = unfinishedPurchases.filter(
    (purchase) => !currentPurchases.some(({ id }) => id === purchase.id),
  );
  return [
    ...currentPurchases.flatMap((purchase) => toTransactions(purchase, { hasEnded: false })),
    ...endedPurchases.flatMap((purchase) => toTransactions(purchase, { hasEnded: true })),
  ];
}

async function syncTransactions(): Promise<'synced' | 'cancelled'> {
  await connectToStore();
  try {
    await restorePurchases();
    return 'synced';
  } catch (error) {
    if (isUserCancelledError(error)) return 'cancelled';
    throw error;
  }
}

/** Returns no transaction for a purchase that is not paid yet. */
function toTransactions(
  purchase: Purchase,
  { hasEnded }: { hasEnded: boolean },
): StoreTransaction[] {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return [];
  const store = purchase.store === 'apple' ? 'apple' : 'google';
  return [
    {
      receipt: { store, token: purchase.purchaseToken },
      hasEnded,
      finish: () => finishTransaction({ purchase, isConsumable: false }),
    },
  ];
}
