import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import { subDays } from 'date-fns/subDays';
import type { GalleryState, StackRoute } from '../gallery-state';
import type { GalleryStep } from '../gallery-step';
import { buildEntitlement, seedPractice } from '../sample-data';

const PROFILE_ROUTE: StackRoute = { name: 'Tabs', params: { screen: 'Profile' } };
const PROVIDER_NAME = '示例模型';
const OPEN_DELETION: GalleryStep = { kind: 'tap', label: '删除账号和服务器数据' };

function seedPractices(runtime: Runtime): void {
  runtime.catalog.subScenes
    .slice(0, 11)
    .forEach(({ id }, index) => seedPractice(runtime, id, 72 + index * 2));
}

/** Uses no emulator, and cannot delete the uid that the gallery shares with the app. */
function createPrivacyState(id: string, steps: GalleryStep[] = []): GalleryState {
  return {
    id,
    steps,
    route: { name: 'PrivacySettings' },
    seedData: ({ settings }) => settings.changeSettings({ consentedProviderName: PROVIDER_NAME }),
    overrideServices: ({ identity, operator }) => ({
      backend: { call: async () => ({ kind: 'failure', reason: 'unreachable' }) },
      identity: { ...identity, signIn: async () => 'Zk3vQp8LmA2xRt7YbN5cWd9HsE4u' },
      operator: { ...operator, aiProviderName: PROVIDER_NAME },
    }),
  };
}

export const PROFILE_STATES: GalleryState[] = [
  { id: 'profile-empty', route: PROFILE_ROUTE },
  { id: 'profile-free', route: PROFILE_ROUTE, seedData: seedPractices },
  {
    id: 'profile-subscriber',
    route: PROFILE_ROUTE,
    seedData(runtime) {
      seedPractices(runtime);
      runtime.entitlement.saveEntitlement(buildEntitlement());
    },
  },
  {
    id: 'profile-trust-expired',
    route: PROFILE_ROUTE,
    seedData: ({ entitlement }) =>
      entitlement.saveEntitlement(buildEntitlement(subDays(new Date(), 8))),
  },
  {
    id: 'profile-restoring',
    route: PROFILE_ROUTE,
    overrideServices: ({ billing }) => ({
      billing: { ...billing, restore: () => new Promise(() => {}) },
    }),
    steps: [{ kind: 'tap', label: '恢复购买' }, { kind: 'scroll-to-end' }],
  },
  {
    id: 'profile-reset-dialog',
    route: PROFILE_ROUTE,
    seedData: seedPractices,
    steps: [{ kind: 'tap', label: '重置学习进度' }],
  },
  createPrivacyState('privacy-consented'),
  { ...createPrivacyState('privacy-not-consented'), seedData: undefined },
  createPrivacyState('privacy-withdraw-dialog', [{ kind: 'tap', label: '撤回同意' }]),
  createPrivacyState('privacy-delete-dialog', [OPEN_DELETION]),
  createPrivacyState('privacy-delete-failed', [
    OPEN_DELETION,
    { kind: 'tap', label: '确认删除' },
    { kind: 'wait-for-text', text: '没能确认删除结果' },
  ]),
  { id: 'legal-privacy', route: { name: 'LegalDocument', params: { documentId: 'privacy' } } },
  {
    id: 'legal-privacy-end',
    route: { name: 'LegalDocument', params: { documentId: 'privacy' } },
    steps: [{ kind: 'scroll-to-end' }],
  },
  { id: 'legal-terms', route: { name: 'LegalDocument', params: { documentId: 'terms' } } },
  { id: 'about', route: { name: 'About' } },
  { id: 'licenses', route: { name: 'Licenses' } },
  { id: 'licenses-text', route: { name: 'Licenses' }, steps: [{ kind: 'tap', label: 'Nunito' }] },
];
