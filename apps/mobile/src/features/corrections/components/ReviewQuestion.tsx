import { AppText, Badge, Card, JapaneseText, SPACING } from '@tabimikan/ui';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { CardContent } from '../../../state/corrections/card.schema';
import { CORRECTIONS_STRINGS, REVIEW_STRINGS as STRINGS } from '../corrections.strings';

export function ReviewQuestion({ content }: { content: CardContent }): ReactElement {
  const question = STRINGS.questions[content.kind];

  useEffect(() => AccessibilityInfo.announceForAccessibility(question), [question]);

  return content.kind === 'correction' ? (
    <Card style={styles.card}>
      <AppText color="textSecondary" align="center">
        {STRINGS.formatContext(content.contextZh)}
      </AppText>
      <Badge label={STRINGS.originalLabel} />
      <JapaneseText
        ja={content.transliteratedOriginal ?? content.original}
        kana={null}
        size="large"
        align="center"
      />
    </Card>
  ) : (
    <Card style={styles.card}>
      <Badge label={CORRECTIONS_STRINGS.hintPromptLabels[content.source]} />
      <AppText variant="title" weight="regular" align="center">
        {content.promptZh}
      </AppText>
      <AppText color="textSecondary" align="center">
        {STRINGS.formatMeaning(content.hint.zh)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
});
