import type { CommonMistake, Phrase, SubScene } from '@tabimikan/core';
import { AppText, Badge, Callout, Card, Divider, SectionHeader, SPACING } from '@tabimikan/ui';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../../components/BookmarkButton';
import { CircleMarker } from '../../../components/CircleMarker';
import { CorrectionCard } from '../../../components/CorrectionCard';
import { PhraseRow } from '../../../components/PhraseRow';
import { useBookmark } from '../../../state/bookmarks/useBookmark';
import { useSetting } from '../../../state/settings/useSetting';
import { PREVIEW_STRINGS } from '../preview.strings';

/** The sections after the dialogue: key phrases, common mistakes and tips. */
export const StudyNotes = memo(function StudyNotes({
  subScene: { previewLines, keyPhrases, commonMistakes, tasks, tipsZh },
}: {
  subScene: SubScene;
}): ReactElement {
  const translatedLines = [...previewLines, ...keyPhrases];
  return (
    <>
      {keyPhrases.length > 0 && <KeyPhraseSection phrases={keyPhrases} />}
      {commonMistakes.length > 0 && <SectionHeader title={PREVIEW_STRINGS.mistakesTitle} />}
      {tasks.flatMap(({ id, promptZh }) =>
        commonMistakes
          .filter(({ taskId }) => taskId === id)
          .map((mistake) => (
            <MistakeCard
              key={mistake.original}
              mistake={mistake}
              promptZh={promptZh}
              translationZh={translatedLines.find(({ ja }) => ja === mistake.better)?.zh ?? null}
            />
          )),
      )}
      {tipsZh.length > 0 && <TipSection tipsZh={tipsZh} />}
    </>
  );
});

function KeyPhraseSection({ phrases }: { phrases: readonly Phrase[] }): ReactElement {
  return (
    <>
      <SectionHeader title={PREVIEW_STRINGS.keyPhrasesTitle} />
      <Card hasPadding={false}>
        {phrases.map((phrase, index) => (
          <Fragment key={phrase.ja}>
            {index > 0 && <Divider isInset />}
            <KeyPhrase phrase={phrase} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

function KeyPhrase({ phrase }: { phrase: Phrase }): ReactElement {
  const showRomaji = useSetting('showRomaji');
  const bookmark = useBookmark(phrase);
  return (
    <View style={styles.phrase}>
      {phrase.speaker === 'other' && <Badge label={PREVIEW_STRINGS.heardPhrase} />}
      <PhraseRow line={phrase} showRomaji={showRomaji} bookmark={bookmark} />
      {phrase.noteZh !== undefined && <Callout message={phrase.noteZh} />}
    </View>
  );
}

interface MistakeCardProps {
  mistake: CommonMistake;
  promptZh: string;
  /** Null unless the better line is also a dialogue line or a key phrase. */
  translationZh: string | null;
}

function MistakeCard({ mistake, promptZh, translationZh }: MistakeCardProps): ReactElement {
  const showRomaji = useSetting('showRomaji');
  const usageZh = PREVIEW_STRINGS.formatMistakeTask(promptZh);
  const bookmark = useBookmark({
    ja: mistake.better,
    kana: mistake.betterKana,
    zh: translationZh ?? usageZh,
  });
  return (
    <CorrectionCard
      correction={mistake}
      showRomaji={showRomaji}
      originalLabel={PREVIEW_STRINGS.mistakeLabel}
    >
      <View style={styles.mistakeFooter}>
        <AppText variant="label" color="textTertiary" style={styles.mistakeTask}>
          {usageZh}
        </AppText>
        <BookmarkButton {...bookmark} />
      </View>
    </CorrectionCard>
  );
}

function TipSection({ tipsZh }: { tipsZh: readonly string[] }): ReactElement {
  return (
    <>
      <SectionHeader title={PREVIEW_STRINGS.tipsTitle} />
      <Card style={styles.tips}>
        {tipsZh.map((tip) => (
          <View key={tip} style={styles.tip}>
            <CircleMarker content={LightbulbIcon} tone="brand" size={28} />
            <AppText color="textSecondary" style={styles.tipText}>
              {tip}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  phrase: { gap: 6, paddingHorizontal: SPACING.card, paddingVertical: 14 },
  mistakeFooter: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -SPACING.md,
    marginRight: -SPACING.xs,
    marginTop: -SPACING.xs,
  },
  mistakeTask: { flex: 1, paddingVertical: SPACING.md },
  tips: { gap: SPACING.md },
  tip: { flexDirection: 'row', gap: 10 },
  tipText: { flex: 1, paddingTop: 3 },
});
