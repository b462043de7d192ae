import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { type ReactElement, useRef, useState } from 'react';
import { type StyleProp, TextInput, View, type ViewStyle } from 'react-native';
import { useUiLabels } from '../provider/ui-labels';
import { createStyles } from '../theme/create-styles';
import { selectStyles } from '../theme/select-styles';
import { useColors } from '../theme/useColors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../tokens/layout';
import { FONT_FAMILY, TYPOGRAPHY } from '../tokens/typography';
import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The name that screen readers announce. */
  label: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  defaultValue?: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Uncontrolled, because a controlled `value` breaks IME composition on iOS. */
export function SearchField({
  label,
  onChangeText,
  defaultValue = '',
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const labels = useUiLabels();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(defaultValue !== '');
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    handleChangeText('');
  }

  return (
    <View style={[selectStyles(styles, 'field', { focused: isFocused }), style]}>
      <AppIcon icon={MagnifyingGlassIcon} size={20} color="textTertiary" />
      <TextInput
        {...inputProps}
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        defaultValue={defaultValue}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        enterKeyHint="search"
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.brand}
        style={styles.input}
      />
      {hasText && (
        <IconButton
          icon={XCircleIcon}
          iconWeight="fill"
          label={labels.clear}
          variant="plain"
          size="small"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.surface,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  focused: { borderColor: colors.brand },
  input: {
    color: colors.textPrimary,
    flex: 1,
    fontFamily: FONT_FAMILY.chinese.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    includeFontPadding: false,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
}));
