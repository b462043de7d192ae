import { AppText, Callout, SPACING } from '@tabimikan/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { CardContent } from '../../../state/corrections/card.schema';
import { isMatchingAttempt } from '../attempt.rules';
import { REVIEW_STRINGS as STRINGS } from '../corrections.strings';
import { CardDetails } from './CardDetails';

interface ReviewAnswerProps {
  content: CardContent;
  /** Empty when the learner asked for the answer without trying. */
  attempt: string;
}

export function ReviewAnswer({ content, attempt }: ReviewAnswerProps): ReactElement {
  const hasAttempt = attempt !== '';
  const isMatch = hasAttempt && isMatchingAttempt(attempt, content);
  const resultTitle = isMatch ? STRINGS.matchTitle : STRINGS.mismatchTitle;
  const announcement = hasAttempt ? resultTitle : STRINGS.answerTitle;

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View style={styles.container}>
      {hasAttempt && (
        <Callout
          tone={isMatch ? 'success' : 'info'}
          icon={isMatch ? CheckCircleIcon : InfoIcon}
          title={resultTitle}
          message={isMatch ? undefined : STRINGS.mismatchMessage}
          style={styles.result}
        >
          <AppText variant="heading" weight="regular" font="japanese">
            {attempt}
          </AppText>
        </Callout>
      )}
      <CardDetails content={content} originalLabel={STRINGS.originalLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
  result: { paddingVertical: SPACING.lg },
});
