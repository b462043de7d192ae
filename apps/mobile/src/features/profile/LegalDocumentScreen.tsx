import { AppText, Card, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../platform/routes';
import { useServices } from '../../platform/services.context';
import { DetailPage } from './components/DetailPage';
import { LEGAL_DOCUMENTS, type Paragraph } from './legal.strings';

export function LegalDocumentScreen({
  navigation,
  route,
}: ScreenProps<'LegalDocument'>): ReactElement {
  const { operator } = useServices();
  const { title, getSummary, getSections } = LEGAL_DOCUMENTS[route.params.documentId];

  return (
    <DetailPage title={title} onBack={navigation.goBack}>
      <Card color="brandTint">
        <AppText>{getSummary(operator)}</AppText>
      </Card>
      {getSections(operator).map(({ heading, paragraphs }) => (
        <Card key={heading} style={styles.section}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph, index) => (
            <ParagraphText key={index} paragraph={paragraph} />
          ))}
        </Card>
      ))}
    </DetailPage>
  );
}

function ParagraphText({ paragraph }: { paragraph: Paragraph }): ReactElement {
  return (
    <AppText selectable color="textSecondary">
      {typeof paragraph === 'string' ? (
        paragraph
      ) : (
        <>
          <AppText weight="bold" color="textPrimary">{`${paragraph.term}\n`}</AppText>
          <AppText>{paragraph.text}</AppText>
        </>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
