import { useStore } from 'zustand';
import { useRuntime } from '../runtime.context';
import { selectActiveSession } from './current-session.store';
import type { ActiveSession } from './session.schema';

export function useActiveSession(): ActiveSession | null {
  return useStore(useRuntime().currentSession, selectActiveSession);
}
