import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../platform/services.context';
import { PRIVACY_STRINGS } from './profile.strings';

export const IDENTIFIERS_QUERY_KEY = ['identifiers'];

const STRINGS = PRIVACY_STRINGS.identifiers;

/** Each `value` is the identifier, or text that says why it is absent. */
export function useIdentifiers(): { label: string; value: string }[] {
  const { identity } = useServices();
  const { data, failureCount } = useQuery({
    queryKey: IDENTIFIERS_QUERY_KEY,
    queryFn: async () => ({
      uid: await identity.signIn(),
      installId: await identity.getInstallId(),
    }),
  });
  const placeholder = failureCount > 0 ? STRINGS.unavailable : STRINGS.loading;

  return [
    { label: STRINGS.account, value: data?.uid ?? placeholder },
    { label: STRINGS.install, value: data?.installId ?? placeholder },
  ];
}
