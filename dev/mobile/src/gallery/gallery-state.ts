import type { CallableName } from '@tabimikan/core';
import type { CallableTransport } from '@tabimikan/mobile/src/platform/backend/backend.client';
import type { StackParamList } from '@tabimikan/mobile/src/platform/routes';
import type { Services } from '@tabimikan/mobile/src/platform/services';
import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { DevSettings } from '../dev-settings.store';
import type { GalleryStep } from './gallery-step';

export type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

/** One screen state. It runs on empty, in-memory storage and leaves the app's own data alone. */
export interface GalleryState {
  /** `<screen>-<state>`; also the screenshot's file name. */
  id: string;
  route: StackRoute;
  seedData?(runtime: Runtime): void;
  devSettings?: Partial<DevSettings>;
  /** Replaces the emulator for these callables. */
  callables?: Partial<Record<CallableName, CallableTransport>>;
  overrideServices?(services: Services): Partial<Services>;
  steps?: GalleryStep[];
}
