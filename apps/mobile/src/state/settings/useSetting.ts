import { useStore } from 'zustand';
import { useRuntime } from '../runtime.context';
import type { Settings } from './settings.store';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useRuntime().settings, (settings) => settings[name]);
}
