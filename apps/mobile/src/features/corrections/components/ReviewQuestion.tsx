import { POSE_IMAGES } from '@tabimikan/art';
import { AppText, Badge, Card, JapaneseText, SPACING } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { ReviewCard } from '../../../state/corrections/card.schema';
import { CORRECTIONS_STRINGS, REVIEW_STRINGS as STRINGS } from '../corrections.strings';

export function ReviewQuestion({ card }: { card: ReviewCard }): ReactElement {
  const { content, titleZh } = card;
  const question = STRINGS.questions[content.kind];

  useEffect(() => AccessibilityInfo.announceForAccessibility(question), [question]);

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Image aria-hidden source={POSE_IMAGES.reading} style={styles.image} />
        <View style={styles.labels}>
          <AppText variant="caption" color="textTertiary">
            {titleZh}
          </AppText>
          <AppText role="heading" variant="title">
            {question}
          </AppText>
        </View>
      </View>
      {content.kind === 'correction' ? (
        <Card style={styles.card}>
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  image: { height: 64, width: 64 },
  labels: { flex: 1 },
  card: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xxl },
});
