import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useRequiredContext } from '../provider/useRequiredContext';
import type { ToastOptions } from './Toast';

const TOAST_DURATION_MS = 3_500;
const ACTION_TOAST_DURATION_MS = 8_000;

interface ToastControls {
  /** Replaces the toast that is showing. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

const ToastControlsContext = createContext<ToastControls | null>(null);
export const CurrentToastContext = createContext<ToastOptions | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({ showToast: (options) => setToast({ ...options }), hideToast: () => setToast(null) }),
    [],
  );

  useEffect(() => {
    if (toast === null) return;
    const timeoutId = setTimeout(
      controls.hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [controls, toast]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}
