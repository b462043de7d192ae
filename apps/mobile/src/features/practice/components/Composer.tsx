import { getLearnerTextLength, isValidLearnerText } from '@tabimikan/core';
import { AppText, createStyles, IconButton, MIN_TOUCH_SIZE, SPACING } from '@tabimikan/ui';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { useDictation } from '../../../components/speech/useDictation';
import { PRACTICE_STRINGS } from '../practice.strings';
import { useDraft } from '../useDraft';
import { ComposerInput } from './ComposerInput';
import { LengthCounter } from './LengthCounter';

const STRINGS = PRACTICE_STRINGS.composer;

export interface ComposerHandle {
  replaceText(text: string): void;
}

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  /** Guides speech recognition. */
  expectedPhrases: readonly string[];
  isHintOpen: boolean;
  isSending: boolean;
  onToggleHint(): void;
  onSend(text: string): void;
}

/** Owns the draft, so that a keystroke renders nothing outside it. */
export function Composer({
  ref,
  expectedPhrases,
  isHintOpen,
  isSending,
  onToggleHint,
  onSend,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const { text, inputRef, inputSeed, saveText, appendText, replaceText, clearText } = useDraft();
  const { isListening, interimTranscript, startDictation, stopDictation } = useDictation({
    contextualStrings: expectedPhrases,
    onTranscript: appendText,
  });
  const canSend = isValidLearnerText(text) && !isSending && !isListening;
  useImperativeHandle(ref, () => ({ replaceText }));

  function sendText(): void {
    if (!canSend) return;
    onSend(text);
    clearText();
  }

  return (
    <View style={styles.composer}>
      {isListening && (
        <AppText variant="caption" weight="bold" color="brandText" align="center">
          {STRINGS.listening}
        </AppText>
      )}
      <LengthCounter length={getLearnerTextLength(text)} />
      <View style={styles.row}>
        <IconButton
          icon={LightbulbIcon}
          iconWeight="fill"
          iconColor="brandText"
          label={STRINGS.hint}
          aria-expanded={isHintOpen}
          variant={isHintOpen ? 'tint' : 'muted'}
          onPress={onToggleHint}
        />
        <View style={[styles.field, isListening && styles.listeningField]}>
          <ComposerInput
            key={inputSeed.key}
            ref={inputRef}
            defaultValue={inputSeed.defaultValue}
            autoFocus={inputSeed.autoFocus}
            text={text}
            interimTranscript={isListening ? interimTranscript : null}
            onChangeText={saveText}
            onSubmitEditing={sendText}
          />
          <IconButton
            icon={isListening ? StopIcon : MicrophoneIcon}
            iconWeight={isListening ? 'fill' : 'regular'}
            iconColor={isListening ? 'onBrand' : 'textSecondary'}
            label={isListening ? STRINGS.stopDictation : STRINGS.startDictation}
            variant={isListening ? 'brand' : 'plain'}
            size="small"
            onPress={isListening ? stopDictation : startDictation}
          />
        </View>
        <IconButton
          icon={ArrowUpIcon}
          iconWeight={canSend ? 'bold' : 'regular'}
          label={STRINGS.send}
          variant="brand"
          isDisabled={!canSend}
          onPress={sendText}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  composer: { gap: 6 },
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.sm },
  field: {
    alignItems: 'flex-end',
    backgroundColor: colors.muted,
    borderRadius: MIN_TOUCH_SIZE / 2,
    flex: 1,
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
  },
  listeningField: { backgroundColor: colors.brandTint },
}));
