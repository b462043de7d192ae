import { type ReactElement, use } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../tokens/layout';
import { Toast } from './Toast';
import { CurrentToastContext, useToast } from './ToastProvider';

/** Clears the tab bar and a BottomBar with one row of buttons. */
const BOTTOM_OFFSET = 96;

export function ToastHost(): ReactElement {
  const toast = use(CurrentToastContext);
  const { hideToast } = useToast();
  const insets = useSafeAreaInsets();

  function handleAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  // The view stays mounted, because it learns the keyboard height only from keyboard events.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toast && (
        <Toast
          key={toast.message}
          {...toast}
          action={toast.action && { label: toast.action.label, onPress: handleAction }}
          style={{ marginBottom: insets.bottom + BOTTOM_OFFSET }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: {
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
  },
});
