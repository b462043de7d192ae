import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { UiProvider } from '../src/provider/UiProvider';

const LABELS = { back: 'Back', close: 'Close', clear: 'Clear' };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function UiWrapper({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <UiProvider labels={LABELS}>{children}</UiProvider>
    </SafeAreaInsetsContext>
  );
}
