import { useStore } from 'zustand';
import { useRuntime } from '../runtime.context';
import type { Progress } from './progress.schema';

export function useProgress(): Progress {
  return useStore(useRuntime().progress);
}
