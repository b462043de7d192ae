import { CallableError } from '@tabimikan/core';
import type { GalleryState, StackRoute } from '../gallery-state';
import type { GalleryStep } from '../gallery-step';
import {
  buildActiveSession,
  buildEntitlement,
  CHECKOUT_ID,
  seedPractice,
  seedUsedSessions,
} from '../sample-data';

const SUB_SCENE_ROUTE: StackRoute = { name: 'SubScene', params: { subSceneId: CHECKOUT_ID } };
const TAP_START: GalleryStep = { kind: 'tap', label: '开始练习' };
const TAP_CONSENT: GalleryStep = { kind: 'tap', label: '同意并开始' };

function buildStartFailureState(reason: CallableError['reason']): GalleryState {
  return {
    id: `sub-scene-${reason}`,
    route: SUB_SCENE_ROUTE,
    callables: { startPractice: () => Promise.reject(new CallableError(reason, reason)) },
    steps: [TAP_START, TAP_CONSENT, { kind: 'wait-for-text', text: '先去预习' }],
  };
}

export const SUB_SCENE_STATES: GalleryState[] = [
  { id: 'sub-scene-new', route: SUB_SCENE_ROUTE },
  { id: 'sub-scene-tasks', route: SUB_SCENE_ROUTE, steps: [{ kind: 'scroll-to-end' }] },
  {
    id: 'sub-scene-practiced',
    route: SUB_SCENE_ROUTE,
    seedData(runtime) {
      seedPractice(runtime, CHECKOUT_ID, 92);
      seedUsedSessions(runtime, 1);
    },
  },
  {
    id: 'sub-scene-unlimited',
    route: { name: 'SubScene', params: { subSceneId: 'hotel-check-in' } },
    seedData: ({ entitlement }) => entitlement.saveEntitlement(buildEntitlement()),
  },
  {
    id: 'sub-scene-starting',
    route: SUB_SCENE_ROUTE,
    callables: { startPractice: () => new Promise(() => {}) },
    steps: [TAP_START, TAP_CONSENT],
  },
  {
    id: 'sub-scene-locked',
    route: SUB_SCENE_ROUTE,
    seedData: (runtime) => seedUsedSessions(runtime, 3),
  },
  {
    id: 'sub-scene-resumable',
    route: SUB_SCENE_ROUTE,
    seedData: ({ currentSession }) => currentSession.saveSession(buildActiveSession()),
  },
  {
    id: 'sub-scene-replacement',
    route: { name: 'SubScene', params: { subSceneId: 'dining-getting-a-table' } },
    seedData: ({ currentSession }) => currentSession.saveSession(buildActiveSession()),
    steps: [TAP_START, TAP_CONSENT],
  },
  { id: 'sub-scene-consent', route: SUB_SCENE_ROUTE, steps: [TAP_START] },
  {
    id: 'sub-scene-offline',
    route: SUB_SCENE_ROUTE,
    devSettings: { connection: 'offline' },
    steps: [TAP_START],
  },
  {
    id: 'sub-scene-offline-retried',
    route: SUB_SCENE_ROUTE,
    devSettings: { connection: 'offline' },
    steps: [
      TAP_START,
      { kind: 'wait', durationMs: 1_000 },
      { kind: 'tap', label: '重试' },
      { kind: 'wait-for-text', text: '还是不行' },
    ],
  },
  {
    id: 'sub-scene-unreachable',
    route: SUB_SCENE_ROUTE,
    devSettings: { connection: 'server-unreachable' },
    steps: [TAP_START, TAP_CONSENT, { kind: 'wait-for-text', text: '先去预习' }],
  },
  buildStartFailureState('rolling-limit'),
  buildStartFailureState('rate-limit'),
  buildStartFailureState('unknown-sub-scene'),
];
