import { Button, Callout, SPACING } from '@tabimikan/ui';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useRuntime } from '../../../state/runtime.context';
import { useSetting } from '../../../state/settings/useSetting';
import { PRACTICE_STRINGS } from '../practice.strings';

const STRINGS = PRACTICE_STRINGS.typingTip;

/** Shown until it is dismissed or a turn is sent. Above the keyboard it would hide the opening. */
export function TypingTip(): ReactElement | null {
  const { settings } = useRuntime();
  const hasSeenTypingTip = useSetting('hasSeenTypingTip');
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  if (hasSeenTypingTip || isKeyboardVisible) return null;
  return (
    <Callout icon={KeyboardIcon} title={STRINGS.title} message={STRINGS.message}>
      <Button
        label={STRINGS.dismiss}
        variant="surface"
        size="small"
        onPress={() => settings.changeSettings({ hasSeenTypingTip: true })}
        style={styles.dismissButton}
      />
    </Callout>
  );
}

const styles = StyleSheet.create({
  dismissButton: { alignSelf: 'flex-end', marginTop: SPACING.xs },
});
