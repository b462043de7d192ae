import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import { subDays } from 'date-fns/subDays';
import type { GalleryState, StackRoute } from '../gallery-state';
import { buildEntitlement, seedPractice } from '../sample-data';

const PROFILE_ROUTE: StackRoute = { name: 'Tabs', params: { screen: 'Profile' } };
const PRIVACY_ROUTE: StackRoute = { name: 'PrivacySettings' };

function seedPractices(runtime: Runtime): void {
  runtime.catalog.subScenes
    .slice(0, 11)
    .forEach(({ id }, index) => seedPractice(runtime, id, 72 + index * 2));
}

const CONSENTED_STATE: Omit<GalleryState, 'id'> = {
  route: PRIVACY_ROUTE,
  overrideServices: ({ operator }) => ({ operator: { ...operator, aiProviderName: '示例模型' } }),
  seedData: ({ settings }) => settings.changeSettings({ consentedProviderName: '示例模型' }),
};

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
  { ...CONSENTED_STATE, id: 'privacy-consented' },
  { id: 'privacy-not-consented', route: PRIVACY_ROUTE },
  {
    ...CONSENTED_STATE,
    id: 'privacy-withdraw-dialog',
    steps: [{ kind: 'tap', label: '撤回同意' }],
  },
  {
    id: 'privacy-delete-dialog',
    route: PRIVACY_ROUTE,
    // Confirming would delete the uid that the gallery shares with the app.
    devSettings: { connection: 'offline' },
    steps: [{ kind: 'tap', label: '删除账号和服务器数据' }],
  },
  {
    id: 'privacy-delete-failed',
    route: PRIVACY_ROUTE,
    devSettings: { connection: 'server-unreachable' },
    steps: [
      { kind: 'tap', label: '删除账号和服务器数据' },
      { kind: 'tap', label: '确认删除' },
      { kind: 'wait-for-text', text: '没能确认删除结果' },
    ],
  },
  { id: 'legal-privacy', route: { name: 'LegalDocument', params: { documentId: 'privacy' } } },
  { id: 'legal-terms', route: { name: 'LegalDocument', params: { documentId: 'terms' } } },
  { id: 'about', route: { name: 'About' } },
  { id: 'licenses', route: { name: 'Licenses' } },
  { id: 'licenses-text', route: { name: 'Licenses' }, steps: [{ kind: 'tap', label: 'Nunito' }] },
];
