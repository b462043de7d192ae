import {
  AppText,
  BottomBar,
  Button,
  Card,
  JapaneseText,
  Screen,
  ScreenHeader,
  selectStyles,
  SPACING,
} from '@tabimikan/ui';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { BookmarkButton } from '../../components/BookmarkButton';
import { SpeakButton } from '../../components/speech/SpeakButton';
import type { ScreenProps } from '../../platform/routes';
import { useBookmark } from '../../state/bookmarks/useBookmark';
import { useSetting } from '../../state/settings/useSetting';
import { getDisplaySize } from './display.rules';
import { PHRASEBOOK_STRINGS } from './phrasebook.strings';

export function PhraseDisplayScreen({
  navigation,
  route,
}: ScreenProps<'PhraseDisplay'>): ReactElement {
  const { line } = route.params;
  const bookmark = useBookmark(line);
  const showRomaji = useSetting('showRomaji');
  const size = getDisplaySize(line.ja.length, useWindowDimensions());
  const [isFlipped, setIsFlipped] = useState(false);

  return (
    <Screen hasWarmGradient>
      <ScreenHeader
        onClose={navigation.goBack}
        trailing={<BookmarkButton {...bookmark} variant="surface" />}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <Card testID="phrase-card" style={selectStyles(styles, 'card', { flipped: isFlipped })}>
          <JapaneseText
            ja={line.ja}
            kana={line.kana}
            size={size}
            align="center"
            showRomaji={showRomaji}
          />
        </Card>
        <Card style={styles.meaning}>
          <AppText variant="heading" style={styles.meaningText}>
            {line.zh}
          </AppText>
          <SpeakButton line={line} />
        </Card>
      </ScrollView>
      <BottomBar isTransparent>
        <Button
          label={isFlipped ? PHRASEBOOK_STRINGS.flipBack : PHRASEBOOK_STRINGS.flip}
          icon={ArrowsClockwiseIcon}
          iconWeight="bold"
          onPress={() => setIsFlipped(!isFlipped)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  card: { flexGrow: 1, justifyContent: 'center' },
  flipped: { transform: [{ rotate: '180deg' }] },
  meaning: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  meaningText: { flex: 1 },
});
