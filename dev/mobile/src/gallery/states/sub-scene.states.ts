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

const SUB_SCENE: StackRoute = { name: 'SubScene', params: { subSceneId: CHECKOUT_ID } };
const START: GalleryStep = { kind: 'tap', label: '开始练习' };
const CONSENT: GalleryStep = { kind: 'tap', label: '同意并开始' };

function buildStartFailureState(reason: CallableError['reason']): GalleryState {
  return {
    id: `sub-scene-${reason}`,
    route: SUB_SCENE,
    callables: { startPractice: () => Promise.reject(new CallableError(reason, reason)) },
    steps: [START, CONSENT, { kind: 'wait-for-text', text: '先去预习' }],
  };
}

export const SUB_SCENE_STATES: GalleryState[] = [
  { id: 'sub-scene-new', route: SUB_SCENE },
  {
    id: 'sub-scene-practiced',
    route: SUB_SCENE,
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
    route: SUB_SCENE,
    callables: { startPractice: () => new Promise(() => {}) },
    steps: [START, CONSENT],
  },
  { id: 'sub-scene-locked', route: SUB_SCENE, seedData: (runtime) => seedUsedSessions(runtime, 3) },
  {
    id: 'sub-scene-resumable',
    route: SUB_SCENE,
    seedData: ({ currentSession }) => currentSession.saveSession(buildActiveSession()),
  },
  {
    id: 'sub-scene-replacement',
    route: { name: 'SubScene', params: { subSceneId: 'dining-getting-a-table' } },
    seedData: ({ currentSession }) => currentSession.saveSession(buildActiveSession()),
    steps: [START, CONSENT],
  },
  { id: 'sub-scene-consent', route: SUB_SCENE, steps: [START] },
  {
    id: 'sub-scene-offline',
    route: SUB_SCENE,
    devSettings: { connection: 'offline' },
    steps: [START],
  },
  {
    id: 'sub-scene-unreachable',
    route: SUB_SCENE,
    devSettings: { connection: 'server-unreachable' },
    steps: [START, CONSENT, { kind: 'wait-for-text', text: '先去预习' }],
  },
  buildStartFailureState('rolling-limit'),
  buildStartFailureState('rate-limit'),
  buildStartFailureState('unknown-sub-scene'),
];
