import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { useRequiredContext } from '../provider/useRequiredContext';
import { ToastHost } from './ToastHost';

interface ModalStack {
  modalIds: readonly string[];
  setModalIds: (update: (modalIds: readonly string[]) => readonly string[]) => void;
}

const ModalStackContext = createContext<ModalStack | null>(null);

/** Tracks the modals opened from `children`, and shows the toast while no modal covers it. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [modalIds, setModalIds] = useState<readonly string[]>([]);
  const stack = useMemo(() => ({ modalIds, setModalIds }), [modalIds]);

  return (
    <ModalStackContext value={stack}>
      {children}
      {modalIds.length === 0 && <ToastHost />}
    </ModalStackContext>
  );
}

/** True for the most recently mounted modal only: iOS cannot present two sibling modals at once. */
export function useIsTopModal(): boolean {
  const modalId = useId();
  const { modalIds, setModalIds } = useRequiredContext(ModalStackContext);

  useEffect(() => {
    setModalIds((ids) => [...ids, modalId]);
    return () => setModalIds((ids) => ids.filter((id) => id !== modalId));
  }, [modalId, setModalIds]);

  return modalIds.at(-1) === modalId;
}
