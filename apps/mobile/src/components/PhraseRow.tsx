import type { JapaneseLine } from '@tabimikan/core';
import {
  AppText,
  JapaneseText,
  PressableSurface,
  RADIUS,
  selectStyles,
  SPACING,
  useIsNarrowLayout,
} from '@tabimikan/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BookmarkButton, type BookmarkButtonProps } from './BookmarkButton';
import { PHRASE_STRINGS } from './phrase.strings';
import { SpeakButton } from './speech/SpeakButton';

interface PhraseRowProps {
  line: JapaneseLine;
  showRomaji: boolean;
  /** The result of `useBookmark(line)`. */
  bookmark: BookmarkButtonProps;
  /** Makes the text a button that shows the line full-screen. */
  onDisplay?: () => void;
  /** Shown under the meaning. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A line with its meaning, a bookmark and a play button. It has no padding of its own. */
export function PhraseRow({
  line,
  showRomaji,
  bookmark,
  onDisplay,
  children,
  style,
}: PhraseRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={[styles.row, style]}>
      <View style={styles.main}>
        {/* A sibling of the text, because a button hides its children from screen readers. */}
        {onDisplay && (
          <PressableSurface
            aria-label={PHRASE_STRINGS.formatDisplayLabel(line.zh)}
            pressedColor="surfacePressed"
            onPress={onDisplay}
            style={styles.displayTarget}
          />
        )}
        <View style={selectStyles(styles, 'text', { passThrough: onDisplay !== undefined })}>
          <JapaneseText ja={line.ja} kana={line.kana} showRomaji={showRomaji} />
          <AppText color="textSecondary">{line.zh}</AppText>
          {children}
        </View>
      </View>
      <View style={selectStyles(styles, 'actions', { stacked: isNarrow })}>
        <BookmarkButton {...bookmark} />
        <SpeakButton line={line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  main: { flex: 1 },
  displayTarget: {
    borderRadius: RADIUS.control,
    bottom: -SPACING.sm,
    left: -SPACING.sm,
    position: 'absolute',
    right: 0,
    top: -SPACING.sm,
  },
  text: { gap: SPACING.xxs },
  passThrough: { pointerEvents: 'none' },
  actions: { flexDirection: 'row', marginRight: -SPACING.xs },
  stacked: { flexDirection: 'column-reverse' },
});
