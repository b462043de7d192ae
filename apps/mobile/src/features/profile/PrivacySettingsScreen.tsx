import type { ReactElement } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { ConsentCard } from './components/ConsentCard';
import { ContactRow } from './components/ContactRow';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { DetailPage } from './components/DetailPage';
import { DocumentRow } from './components/DocumentRow';
import { IdentifierCard } from './components/IdentifierCard';
import { RowGroup } from './components/RowGroup';
import { PROFILE_STRINGS } from './profile.strings';

export function PrivacySettingsScreen({
  navigation,
}: ScreenProps<'PrivacySettings'>): ReactElement {
  return (
    <DetailPage title={PROFILE_STRINGS.privacy} onBack={navigation.goBack}>
      <ConsentCard />
      <IdentifierCard />
      <RowGroup>
        <DocumentRow documentId="privacy" />
        <DocumentRow documentId="terms" />
        <ContactRow />
      </RowGroup>
      <RowGroup>
        <DeleteAccountRow />
      </RowGroup>
    </DetailPage>
  );
}
