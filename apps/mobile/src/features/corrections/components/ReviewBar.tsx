import { BottomBar } from '@tabimikan/ui';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches just after it mounts. Each step of a review replaces the bar, so the second tap
 * of a double tap would otherwise grade an unseen answer or reveal the next one.
 */
export function ReviewBar(props: Omit<ComponentProps<typeof BottomBar>, 'style'>): ReactElement {
  const [isTouchable, setIsTouchable] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <BottomBar {...props} style={{ pointerEvents: isTouchable ? 'auto' : 'none' }} />;
}
