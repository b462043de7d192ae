import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Services } from '../platform/services';
import { ServicesContext } from '../platform/services.context';
import { createRuntime } from '../state/runtime';
import { RuntimeContext } from '../state/runtime.context';
import { useEntitlementRefresh } from './useEntitlementRefresh';

/** Offline, a call must fail at once instead of pausing. The few cached results never expire. */
const REQUEST_OPTIONS = { networkMode: 'always', gcTime: Infinity } as const;

interface StateProviderProps {
  services: Services;
  children: ReactNode;
}

export function StateProvider({ services, children }: StateProviderProps): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  const [queryClient] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } }),
  );
  useEntitlementRefresh(runtime);

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}
