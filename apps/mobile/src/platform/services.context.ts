import { createContext, use, useSyncExternalStore } from 'react';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Derives a value from the current time, and renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.now()));
}
