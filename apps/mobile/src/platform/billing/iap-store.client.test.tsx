import { Platform } from 'react-native';
import { createIapStoreClient } from './iap-store.client';

const PRODUCT_ID = 'unlimited.monthly';
const IS_IOS = Platform.OS === 'ios';
const STORE = IS_IOS ? 'apple' : 'google';

const mockListeners = new Map<string, (payload: unknown) => void>();
const mockNativeModule = {
  addListener: jest.fn(),
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  syncIOS: jest.fn(),
};

// Only the native module is replaced: expo-iap's own JavaScript runs.
globalThis.expo.modules.ExpoIap = mockNativeModule;

function buildOffer(offerTokenAndroid: string, price: number, phaseCount: number) {
  const pricingPhasesAndroid = { pricingPhaseList: Array.from({ length: phaseCount }) };
  return { offerTokenAndroid, price, displayPrice: `¥${price}`, pricingPhasesAndroid };
}

function buildProduct(id: string, price: number) {
  const product = { id, type: 'subs', platform: Platform.OS, currency: 'CNY' };
  if (IS_IOS) return { ...product, price, displayPrice: `¥${price}` };
  const subscriptionOffers = [buildOffer('trial', 0, 2), buildOffer('base-plan', price, 1)];
  return { ...product, price: 0, displayPrice: 'Free', subscriptionOffers };
}

let purchaseCount = 0;

/** Ids are unique because expo-iap drops a repeated iOS event. */
function buildPurchase(overrides = {}) {
  const id = String((purchaseCount += 1));
  return {
    id,
    transactionId: id,
    productId: PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: 'token',
    store: STORE,
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: true,
    ...overrides,
  };
}

function emitOnRequest(eventName: string, ...payloads: unknown[]) {
  mockNativeModule.requestPurchase.mockImplementation(async () => {
    payloads.forEach((payload) => mockListeners.get(eventName)?.(payload));
    return [];
  });
}

const client = createIapStoreClient();
const finishMock = mockNativeModule[IS_IOS ? 'finishTransaction' : 'acknowledgePurchaseAndroid'];

beforeEach(() => {
  Object.values(mockNativeModule).forEach((mock) => mock.mockReset());
  mockNativeModule.addListener.mockImplementation((eventName, listener) => {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  });
  mockNativeModule.initConnection.mockResolvedValue(true);
  mockNativeModule.fetchProducts.mockResolvedValue([
    buildProduct('unlimited.yearly', 168),
    buildProduct(PRODUCT_ID, 28),
  ]);
  mockNativeModule.getAvailableItems.mockResolvedValue([]);
  mockNativeModule.getPendingTransactionsIOS.mockResolvedValue([]);
});

describe('getProducts', () => {
  it('lists renewal prices, monthly first', async () => {
    expect(await client.getProducts()).toEqual([
      { productId: PRODUCT_ID, displayPrice: '¥28', price: 28, currency: 'CNY' },
      { productId: 'unlimited.yearly', displayPrice: '¥168', price: 168, currency: 'CNY' },
    ]);
  });

  it('connects again after a failed connection', async () => {
    mockNativeModule.initConnection.mockResolvedValueOnce(false);
    await expect(client.getProducts()).rejects.toThrow('initConnection');
    expect(await client.getProducts()).toHaveLength(2);
  });
});

describe('requestPayment', () => {
  it('requests the base plan', async () => {
    emitOnRequest('purchase-updated', buildPurchase());
    await client.requestPayment(PRODUCT_ID);
    expect(mockNativeModule.requestPurchase.mock.calls[0][0]).toMatchObject(
      IS_IOS
        ? { type: 'subs', request: { apple: { sku: PRODUCT_ID } } }
        : { type: 'subs', subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'base-plan' }] },
    );
  });

  it("returns the requested product's transaction, unfinished", async () => {
    const otherPurchase = buildPurchase({ productId: 'unlimited.yearly', purchaseToken: 'other' });
    emitOnRequest('purchase-updated', otherPurchase, buildPurchase());
    expect(await client.requestPayment(PRODUCT_ID)).toMatchObject({
      kind: 'paid',
      transaction: { receipt: { store: STORE, token: 'token' } },
    });
    expect(finishMock).not.toHaveBeenCalled();
    expect(mockListeners.size).toBe(0);
  });

  it('accepts a purchase that arrives only through the promise', async () => {
    const purchase = buildPurchase();
    mockNativeModule.requestPurchase.mockResolvedValue(IS_IOS ? purchase : [purchase]);
    expect((await client.requestPayment(PRODUCT_ID)).kind).toBe('paid');
  });

  it('reports a purchase in the pending state', async () => {
    emitOnRequest('purchase-updated', buildPurchase({ purchaseState: 'pending' }));
    expect(await client.requestPayment(PRODUCT_ID)).toEqual({ kind: 'pending' });
  });

  describe.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'pending'],
  ])('maps error %s to %s', (code, kind) => {
    it('from the listener', async () => {
      emitOnRequest('purchase-error', { code, message: code });
      expect(await client.requestPayment(PRODUCT_ID)).toEqual({ kind });
    });

    it('from the promise', async () => {
      mockNativeModule.requestPurchase.mockRejectedValue({ code, message: code });
      expect(await client.requestPayment(PRODUCT_ID)).toEqual({ kind });
    });
  });

  it('rejects on any other error, and removes its listeners', async () => {
    emitOnRequest('purchase-error', { code: 'network-error' });
    await expect(client.requestPayment(PRODUCT_ID)).rejects.toEqual({ code: 'network-error' });
    expect(mockListeners.size).toBe(0);
  });
});

describe('getTransactions', () => {
  it('omits pending purchases, and adds ended unfinished ones on iOS', async () => {
    const current = buildPurchase({ purchaseToken: 'current' });
    const pending = buildPurchase({ purchaseState: 'pending' });
    const expired = buildPurchase({ purchaseToken: 'expired' });
    mockNativeModule.getAvailableItems.mockResolvedValue([current, pending]);
    mockNativeModule.getPendingTransactionsIOS.mockResolvedValue([expired, current]);
    expect(await client.getTransactions()).toMatchObject([
      { receipt: { token: 'current' }, hasEnded: false },
      ...(IS_IOS ? [{ receipt: { token: 'expired' }, hasEnded: true }] : []),
    ]);
  });

  it('finishes a transaction without consuming it', async () => {
    const purchase = buildPurchase();
    mockNativeModule.getAvailableItems.mockResolvedValue([purchase]);
    const [transaction] = await client.getTransactions();
    await transaction?.finish();
    expect(finishMock.mock.calls).toEqual([IS_IOS ? [purchase, false] : ['token']]);
  });
});

describe('syncTransactions', () => {
  it('reports a cancelled sign-in, which only the App Store asks for', async () => {
    mockNativeModule.syncIOS.mockRejectedValue({ code: 'user-cancelled' });
    expect(await client.syncTransactions()).toBe(IS_IOS ? 'cancelled' : 'synced');
  });
});
