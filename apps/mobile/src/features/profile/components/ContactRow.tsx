import { ListRow, useToast } from '@tabimikan/ui';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../../platform/services.context';
import { PROFILE_STRINGS } from '../profile.strings';

export function ContactRow(): ReactElement {
  const { supportEmail } = useServices().operator;
  const { showToast } = useToast();

  function composeEmail(): void {
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showToast({ message: PROFILE_STRINGS.formatMailFailure(supportEmail) }),
    );
  }

  return (
    <ListRow
      title={PROFILE_STRINGS.contact}
      subtitle={supportEmail}
      icon={EnvelopeSimpleIcon}
      onPress={composeEmail}
    />
  );
}
