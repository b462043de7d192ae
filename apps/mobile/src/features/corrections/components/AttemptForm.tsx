import {
  AppText,
  Button,
  createStyles,
  FONT_FAMILY,
  IconButton,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  useColors,
  type ButtonAction,
} from '@tabimikan/ui';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { REVIEW_STRINGS as STRINGS } from '../corrections.strings';
import { useAttempt } from '../useAttempt';
import { ReviewBar } from './ReviewBar';

const MAX_INPUT_FONT_SCALE = 1.6;

interface AttemptFormProps {
  /** `attempt` is empty when the learner asks for the answer without trying. */
  onSubmit(attempt: string): void;
  /** One row, which leaves space for the question above the keyboard. */
  isCompact: boolean;
}

export function AttemptForm({ onSubmit, isCompact }: AttemptFormProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const attempt = useAttempt();
  const { input, hasText, isListening, interimTranscript } = attempt;
  const submitAction: ButtonAction = {
    label: hasText ? STRINGS.check : STRINGS.reveal,
    variant: hasText ? 'primary' : 'secondary',
    isDisabled: isListening,
    onPress: () => onSubmit(attempt.readText()),
  };

  return (
    <ReviewBar>
      {!isCompact && (
        <AppText
          variant="caption"
          color={isListening ? 'brandText' : 'textTertiary'}
          font={interimTranscript === '' ? 'chinese' : 'japanese'}
        >
          {isListening ? interimTranscript || STRINGS.listening : STRINGS.attemptCaption}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          key={input.key}
          aria-label={STRINGS.attemptLabel}
          defaultValue={input.defaultValue}
          onChangeText={attempt.changeText}
          onSubmitEditing={hasText ? submitAction.onPress : undefined}
          placeholder={STRINGS.attemptPlaceholder}
          placeholderTextColor={colors.textTertiary}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          enterKeyHint="done"
          selectionColor={colors.brand}
          style={styles.input}
        />
        {isCompact && hasText && !isListening ? (
          <Button {...submitAction} size="small" />
        ) : (
          <IconButton
            icon={isListening ? StopIcon : MicrophoneIcon}
            iconWeight="fill"
            label={isListening ? STRINGS.stopDictation : STRINGS.startDictation}
            variant={isListening ? 'brand' : 'tint'}
            onPress={isListening ? attempt.stopDictation : attempt.startDictation}
          />
        )}
      </View>
      {!isCompact && <Button {...submitAction} />}
    </ReviewBar>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  input: {
    borderColor: colors.switchTrack,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    color: colors.textPrimary,
    flex: 1,
    fontFamily: FONT_FAMILY.japanese,
    fontSize: TYPOGRAPHY.heading.fontSize,
    includeFontPadding: false,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    minWidth: 0,
    outlineColor: colors.brand,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
