import { getStage } from '@tabimikan/core';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord } from '../../platform/storage/record';
import { createPersistedStore, type PersistedStore } from '../persisted-store';
import {
  applyEasterEgg,
  applyPractice,
  applyPreview,
  EMPTY_PROGRESS,
  type ScoredPractice,
} from './progress.rules';
import { progressSchema, type Progress } from './progress.schema';

const PROGRESS_FORMAT = { version: 1, schema: progressSchema };

export interface ProgressStore extends PersistedStore<Progress> {
  /** Makes `subSceneId` the sub-scene of Home's continue card. */
  recordVisit(subSceneId: string): void;
  recordPreview(subSceneId: string): void;
  recordEasterEgg(): void;
  recordPractice(practice: ScoredPractice): void;
  recordCelebration(): void;
  reset(): void;
}

export function createProgressStore(storage: KeyValueStorage): ProgressStore {
  // All points are in this one record, so a second copy covers damage to the first.
  const primaryRecord = openRecord(storage, 'progress', PROGRESS_FORMAT);
  const backupRecord = openRecord(storage, 'progress/backup', PROGRESS_FORMAT);
  const store = createPersistedStore(
    {
      read: () => primaryRecord.read() ?? backupRecord.read(),
      write(progress: Progress) {
        backupRecord.write(progress);
        primaryRecord.write(progress);
      },
    },
    EMPTY_PROGRESS,
  );

  return {
    ...store,
    recordVisit: (subSceneId) =>
      store.update((progress) => ({ ...progress, lastSubSceneId: subSceneId })),
    recordPreview: (subSceneId) => store.update((progress) => applyPreview(progress, subSceneId)),
    recordEasterEgg: () => store.update(applyEasterEgg),
    recordPractice: (practice) => store.update((progress) => applyPractice(progress, practice)),
    recordCelebration: () =>
      store.update((progress) => ({ ...progress, celebratedStage: getStage(progress.points) })),
    reset: () => store.update(() => EMPTY_PROGRESS),
  };
}
