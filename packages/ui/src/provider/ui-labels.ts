import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** Screen-reader names of the controls that the components draw themselves. */
export interface UiLabels {
  back: string;
  close: string;
  clear: string;
}

export const UiLabelsContext = createContext<UiLabels | null>(null);

export function useUiLabels(): UiLabels {
  return useRequiredContext(UiLabelsContext);
}
