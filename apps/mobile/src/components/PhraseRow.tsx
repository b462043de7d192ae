import type { JapaneseLine } from '@tabimikan/core';
import { AppText, JapaneseText, PressableSurface, RADIUS, SPACING } from '@tabimikan/ui';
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
  const content = (
    <>
      <JapaneseText ja={line.ja} kana={line.kana} showRomaji={showRomaji} />
      <AppText color="textSecondary">{line.zh}</AppText>
      {children}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {onDisplay ? (
        <PressableSurface
          aria-label={PHRASE_STRINGS.getDisplayLabel(line.zh)}
          pressedColor="surfacePressed"
          onPress={onDisplay}
          style={styles.text}
        >
          {content}
        </PressableSurface>
      ) : (
        <View style={styles.text}>{content}</View>
      )}
      <View style={styles.actions}>
        <BookmarkButton {...bookmark} />
        <SpeakButton line={line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  text: { borderRadius: RADIUS.badge, flex: 1, gap: SPACING.xxs },
  actions: { flexDirection: 'row', marginRight: -SPACING.xs },
});
