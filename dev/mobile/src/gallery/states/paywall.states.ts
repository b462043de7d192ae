import { FREE_SESSIONS_PER_DAY } from '@tabimikan/core';
import type { Billing } from '@tabimikan/mobile/src/platform/billing/billing';
import type { GalleryState } from '../gallery-state';
import type { GalleryStep } from '../gallery-step';
import { buildEntitlement, CHECKOUT_ID, seedUsedSessions } from '../sample-data';

const LOCKED_STATE: Omit<GalleryState, 'id'> = {
  route: { name: 'Paywall', params: { subSceneId: CHECKOUT_ID } },
  seedData: (runtime) => seedUsedSessions(runtime, FREE_SESSIONS_PER_DAY),
};

function overrideBilling(methods: Partial<Billing>): GalleryState['overrideServices'] {
  return ({ billing }) => ({ billing: { ...billing, ...methods } });
}

function createPurchaseState(id: string, buy: Billing['buy'], expectedText: string): GalleryState {
  const steps: GalleryStep[] = [
    { kind: 'tap', label: '开通无限练习' },
    { kind: 'wait-for-text', text: expectedText },
  ];
  return { ...LOCKED_STATE, id, overrideServices: overrideBilling({ buy }), steps };
}

export const PAYWALL_STATES: GalleryState[] = [
  { ...LOCKED_STATE, id: 'paywall-plans' },
  { ...LOCKED_STATE, id: 'paywall-plans-end', steps: [{ kind: 'scroll-to-end' }] },
  { id: 'paywall-free-sessions-left', route: { name: 'Paywall', params: { subSceneId: null } } },
  {
    ...LOCKED_STATE,
    id: 'paywall-loading',
    overrideServices: overrideBilling({ getProducts: () => new Promise(() => {}) }),
  },
  { ...LOCKED_STATE, id: 'paywall-store-unreachable', devSettings: { storeMode: 'unreachable' } },
  createPurchaseState('paywall-buying', () => new Promise(() => {}), '正在开通'),
  createPurchaseState(
    'paywall-purchase-failed',
    async () => ({ kind: 'store-unreachable' }),
    '购买没有完成',
  ),
  createPurchaseState(
    'paywall-server-unreachable',
    async () => ({ kind: 'server-unreachable' }),
    '没有扣款',
  ),
  createPurchaseState('paywall-pending', async () => ({ kind: 'pending' }), '等待付款确认'),
  createPurchaseState('paywall-unverified', async () => ({ kind: 'unverified' }), '已付款'),
  createPurchaseState(
    'paywall-success',
    async () => ({ kind: 'purchased', entitlement: buildEntitlement() }),
    '无限练习已开通',
  ),
  {
    ...LOCKED_STATE,
    id: 'paywall-nothing-to-restore',
    overrideServices: overrideBilling({ restore: async () => ({ kind: 'nothing-to-restore' }) }),
    steps: [
      { kind: 'tap', label: '恢复购买' },
      { kind: 'wait-for-text', text: '没有找到可恢复的订阅' },
    ],
  },
  {
    id: 'paywall-subscriber',
    route: { name: 'Paywall', params: { subSceneId: null } },
    seedData: ({ entitlement }) => entitlement.saveEntitlement(buildEntitlement()),
  },
];
