import { MAX_LEARNER_TEXT_LENGTH } from '@tabimikan/core';
import {
  AppText,
  BottomBar,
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

interface AttemptFormProps {
  /** `attempt` is empty when the learner asks for the answer without trying. */
  onSubmit(attempt: string): void;
  /** One row, which leaves room for the question above the keyboard. */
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
    <BottomBar>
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
          maxLength={MAX_LEARNER_TEXT_LENGTH}
          autoCapitalize="none"
          enterKeyHint="done"
          selectionColor={colors.brand}
          style={styles.input}
        />
        <IconButton
          icon={isListening ? StopIcon : MicrophoneIcon}
          iconWeight="fill"
          label={isListening ? STRINGS.stopDictation : STRINGS.startDictation}
          variant={isListening ? 'brand' : 'tint'}
          onPress={isListening ? attempt.stopDictation : attempt.startDictation}
        />
        {isCompact && <Button {...submitAction} label={STRINGS.check} size="small" />}
      </View>
      {!isCompact && <Button {...submitAction} />}
    </BottomBar>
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
