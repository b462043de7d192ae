import type { ReactElement, ReactNode } from 'react';
import { OverlayHost } from '../overlays/OverlayHost';
import { ToastProvider } from '../overlays/ToastProvider';
import { type UiLabels, UiLabelsContext } from './ui-labels';

interface UiProviderProps {
  labels: UiLabels;
  children: ReactNode;
}

/** Goes inside SafeAreaProvider and around the navigator. */
export function UiProvider({ labels, children }: UiProviderProps): ReactElement {
  return (
    <UiLabelsContext value={labels}>
      <ToastProvider>
        <OverlayHost>{children}</OverlayHost>
      </ToastProvider>
    </UiLabelsContext>
  );
}
