import type { JapaneseLine } from '@tabimikan/core';
import { AppText, Button, JapaneseText, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpeakButton } from '../../../components/speech/SpeakButton';
import { useSetting } from '../../../state/settings/useSetting';
import { PRACTICE_STRINGS } from '../practice.strings';

interface SuggestionProps {
  line: JapaneseLine;
  /** Null hides the fill button. */
  onFill: ((text: string) => void) | null;
}

/** A line that the learner could say. The actions wrap under it when it is long. */
export function Suggestion({ line, onFill }: SuggestionProps): ReactElement {
  const showRomaji = useSetting('showRomaji');
  return (
    <View style={styles.suggestion}>
      <View style={styles.texts}>
        <JapaneseText ja={line.ja} kana={line.kana} showRomaji={showRomaji} />
        <AppText variant="caption" color="textSecondary">
          {line.zh}
        </AppText>
      </View>
      <View style={styles.actions}>
        <SpeakButton line={line} variant="plain" />
        {onFill && (
          <Button
            label={PRACTICE_STRINGS.hint.fill}
            variant="surface"
            size="small"
            onPress={() => onFill(line.ja)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  texts: { flexShrink: 1, gap: SPACING.xs },
  actions: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xxs, marginLeft: 'auto' },
});
