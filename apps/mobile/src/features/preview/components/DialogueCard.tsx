import type { SubScene } from '@tabimikan/core';
import {
  AppText,
  Badge,
  Card,
  Divider,
  SectionHeader,
  SPACING,
  useIsNarrowLayout,
} from '@tabimikan/ui';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DialogueSection } from '../dialogue.rules';
import { PREVIEW_STRINGS } from '../preview.strings';
import { DialogueLine } from './DialogueLine';

const MIN_WIDTH_FOR_INLINE_BADGE = 300;

interface DialogueCardProps {
  subScene: SubScene;
  section: DialogueSection;
  isLast: boolean;
  /** The index into `previewLines` that play-all is speaking. */
  playingIndex: number | null;
  onLinePlay: (lineView: View) => void;
}

export function DialogueCard({
  subScene,
  section: { task, entries },
  isLast,
  playingIndex,
  onLinePlay,
}: DialogueCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_INLINE_BADGE);
  const tasklessTitle = isLast ? PREVIEW_STRINGS.closingTitle : PREVIEW_STRINGS.interludeTitle;
  return (
    <>
      <SectionHeader
        title={task?.promptZh ?? tasklessTitle}
        trailing={
          task && <Badge label={PREVIEW_STRINGS.formatTaskNumber(task.number)} tone="brand" />
        }
        style={isNarrow && styles.stackedHeader}
      />
      <Card hasPadding={false}>
        {entries.map(({ line, lineIndex, isAlternative }, index) => (
          <Fragment key={lineIndex}>
            {isAlternative ? <AlternativeDivider /> : index > 0 && <Divider isInset />}
            <DialogueLine
              subScene={subScene}
              line={line}
              isPlaying={lineIndex === playingIndex}
              onPlay={onLinePlay}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

function AlternativeDivider(): ReactElement {
  return (
    <View style={styles.alternative}>
      <Divider style={styles.rule} />
      <AppText variant="label" weight="bold" color="textTertiary">
        {PREVIEW_STRINGS.alternative}
      </AppText>
      <Divider style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  stackedHeader: { alignItems: 'flex-start', flexDirection: 'column-reverse', gap: SPACING.xs },
  alternative: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.card,
    zIndex: 1,
  },
  rule: { alignSelf: 'center', flex: 1 },
});
