import { useIsFocused } from '@react-navigation/native';
import type { MascotStage } from '@tabimikan/core';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime.context';
import { getUncelebratedStage } from './progress.rules';

interface GrowthCelebrationState {
  /** Null when no stage is pending, and on every screen that is not focused. */
  stage: MascotStage | null;
  onClose: () => void;
}

/** A stage stays pending until `onClose`, so that it is shown after a restart too. */
export function useGrowthCelebration(): GrowthCelebrationState {
  const { progress } = useRuntime();
  const isFocused = useIsFocused();
  const stage = useStore(progress, getUncelebratedStage);
  return { stage: isFocused ? stage : null, onClose: () => progress.recordCelebration() };
}
