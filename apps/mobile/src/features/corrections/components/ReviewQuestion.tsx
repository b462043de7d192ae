import { AppText, Badge, Card, JapaneseText, selectStyles, SPACING } from '@tabimikan/ui';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { CardContent } from '../../../state/corrections/card.schema';
import { CORRECTIONS_STRINGS, REVIEW_STRINGS as STRINGS } from '../corrections.strings';

interface ReviewQuestionProps {
  content: CardContent;
  /** Smaller, so that it fits above the keyboard. */
  isCompact: boolean;
}

export function ReviewQuestion({ content, isCompact }: ReviewQuestionProps): ReactElement {
  const cardStyle = selectStyles(styles, 'card', { compact: isCompact });
  const question = STRINGS.questions[content.kind];

  useEffect(() => AccessibilityInfo.announceForAccessibility(question), [question]);

  return content.kind === 'correction' ? (
    <Card style={cardStyle}>
      <AppText color="textSecondary" align="center">
        {STRINGS.formatContext(content.contextZh)}
      </AppText>
      <Badge label={STRINGS.originalLabel} />
      <JapaneseText
        ja={content.transliteratedOriginal ?? content.original}
        kana={null}
        size={isCompact ? 'regular' : 'large'}
        align="center"
      />
    </Card>
  ) : (
    <Card style={cardStyle}>
      <Badge
        label={content.taskPromptZh === null ? STRINGS.meaningLabel : CORRECTIONS_STRINGS.taskLabel}
      />
      <AppText variant={isCompact ? 'heading' : 'title'} weight="regular" align="center">
        {content.taskPromptZh ?? content.hint.zh}
      </AppText>
      {content.taskPromptZh !== null && (
        <AppText color="textSecondary" align="center">
          {STRINGS.formatMeaning(content.hint.zh)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  compact: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
