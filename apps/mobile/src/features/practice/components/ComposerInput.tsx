import { AppText, createStyles, FONT_FAMILY, selectStyles, useColors } from '@tabimikan/ui';
import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { PRACTICE_STRINGS } from '../practice.strings';

const STRINGS = PRACTICE_STRINGS.composer;
const MAX_VISIBLE_LINE_COUNT = 4;
const MAX_FONT_SCALE = 1.5;
const VERTICAL_PADDING = 11;

interface ComposerInputProps extends Pick<
  TextInputProps,
  'defaultValue' | 'autoFocus' | 'onChangeText' | 'onSubmitEditing'
> {
  ref: Ref<TextInput>;
  /** The input's current text. It only sizes the field. */
  text: string;
  /** Shown after `text` during dictation; otherwise null. */
  interimTranscript: string | null;
}

/**
 * The input has no `value`, no `maxLength` and a constant style, so that nothing interrupts an IME.
 * The text behind it sets its height, and draws the placeholder in the Chinese font.
 */
export function ComposerInput({
  text,
  interimTranscript,
  ...inputProps
}: ComposerInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isDictating = interimTranscript !== null;
  const measuredText = text + (interimTranscript ?? '');
  const isEmpty = measuredText === '';
  const placeholder = isDictating ? STRINGS.listeningPlaceholder : STRINGS.label;

  return (
    <View style={styles.container}>
      <AppText
        aria-hidden
        font={isEmpty ? 'chinese' : 'japanese'}
        color={isEmpty ? 'textTertiary' : 'textPrimary'}
        numberOfLines={isEmpty ? 1 : MAX_VISIBLE_LINE_COUNT}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={selectStyles(styles, 'text', { hidden: !isEmpty && !isDictating })}
      >
        {isEmpty ? placeholder : measuredText}
      </AppText>
      <View style={selectStyles(styles, 'overlay', { hidden: isDictating })}>
        <TextInput
          {...inputProps}
          aria-label={STRINGS.label}
          multiline
          submitBehavior="submit"
          // `submitBehavior` overrides this on a phone; a browser needs it to submit on Enter.
          blurOnSubmit
          enterKeyHint="send"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          selectionColor={colors.brand}
          style={[styles.text, styles.input]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, paddingVertical: VERTICAL_PADDING },
  text: { fontSize: 16, lineHeight: 22 },
  overlay: { inset: 0, paddingVertical: VERTICAL_PADDING, position: 'absolute' },
  input: {
    color: colors.textPrimary,
    fontFamily: FONT_FAMILY.japanese,
    includeFontPadding: false,
    flex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
    textAlignVertical: 'top',
  },
  hidden: { opacity: 0 },
}));
