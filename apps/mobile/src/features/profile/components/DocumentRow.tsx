import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@tabimikan/ui';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import type { StackNavigation } from '../../../platform/routes';
import { LEGAL_DOCUMENTS, type DocumentId } from '../legal.strings';

const DOCUMENT_ICONS = { privacy: ShieldCheckIcon, terms: FileTextIcon };

export function DocumentRow({ documentId }: { documentId: DocumentId }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  return (
    <ListRow
      title={LEGAL_DOCUMENTS[documentId].title}
      icon={DOCUMENT_ICONS[documentId]}
      onPress={() => navigation.navigate('LegalDocument', { documentId })}
    />
  );
}
