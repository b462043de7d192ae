import { useCallback, useState } from 'react';

interface OneShot {
  isActive: boolean;
  start: () => void;
  finish: () => void;
}

/** State of a clip that plays once. */
export function useOneShot({ isActiveOnMount }: { isActiveOnMount: boolean }): OneShot {
  const [isActive, setIsActive] = useState(isActiveOnMount);
  const finish = useCallback(() => setIsActive(false), []);
  return { isActive, start: () => setIsActive(true), finish };
}
