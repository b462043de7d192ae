import type { PreviewLine, SubScene } from '@tabimikan/core';
import {
  AppText,
  Callout,
  createStyles,
  JapaneseText,
  selectStyles,
  SPACING,
  useIsNarrowLayout,
} from '@tabimikan/ui';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { BookmarkButton } from '../../../components/BookmarkButton';
import { SpeakButton } from '../../../components/speech/SpeakButton';
import { useBookmark } from '../../../state/bookmarks/useBookmark';
import { useSetting } from '../../../state/settings/useSetting';
import { Speaker } from './Speaker';

interface DialogueLineProps {
  subScene: SubScene;
  line: PreviewLine;
  /** True while play-all is speaking this line. */
  isPlaying: boolean;
  /** Called when `isPlaying` becomes true. */
  onPlay: (lineView: View) => void;
}

export const DialogueLine = memo(function DialogueLine({
  subScene,
  line,
  isPlaying,
  onPlay,
}: DialogueLineProps): ReactElement {
  const styles = useStyles();
  const showRomaji = useSetting('showRomaji');
  const bookmark = useBookmark(line);
  const viewRef = useRef<View>(null);
  const isNarrow = useIsNarrowLayout();

  useEffect(() => {
    if (isPlaying && viewRef.current !== null) onPlay(viewRef.current);
  }, [isPlaying, onPlay]);

  return (
    <View
      ref={viewRef}
      testID={isPlaying ? 'playing-line' : undefined}
      collapsable={false}
      style={selectStyles(styles, 'line', { stackedLine: isNarrow, playing: isPlaying })}
    >
      <Speaker subScene={subScene} speaker={line.speaker} hasName={isNarrow} />
      <View style={!isNarrow && styles.body}>
        <JapaneseText ja={line.ja} kana={line.kana} showRomaji={showRomaji} />
        <View style={styles.meaningRow}>
          <AppText color="textSecondary" style={styles.meaning}>
            {line.zh}
          </AppText>
          <View style={styles.actions}>
            <BookmarkButton {...bookmark} />
            <SpeakButton line={line} />
          </View>
        </View>
        {line.noteZh !== undefined && <Callout message={line.noteZh} style={styles.note} />}
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  line: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: 10,
    paddingBottom: 10,
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.card,
  },
  // The speaker moves above the line, which then has the whole width.
  stackedLine: { alignItems: 'stretch', flexDirection: 'column', gap: SPACING.xs },
  playing: { backgroundColor: colors.brandTint },
  body: { flex: 1 },
  // The actions move under a meaning that needs the whole width.
  meaningRow: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  meaning: { flexShrink: 1, paddingVertical: SPACING.xs },
  actions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -SPACING.xs },
  note: { marginBottom: 6, marginTop: SPACING.xs },
}));
