import type { CSSProperties, ReactElement } from 'react';
import type { MenuTriggerProps } from '../dev-platform';

const BUTTON_STYLE: CSSProperties = {
  background: '#241C16',
  border: 0,
  borderRadius: 10,
  color: '#FFFFFF',
  cursor: 'pointer',
  font: '600 11px/20px sans-serif',
  left: 'calc(50% - 44px)',
  padding: 0,
  position: 'fixed',
  top: 'min(14px, 1.2vh)',
  width: 88,
};

/** In the browser, the button sits in the status-bar inset, where the app draws no control. */
export function BrowserMenuTrigger({ setIsOpen }: MenuTriggerProps): ReactElement {
  return (
    <button type="button" onClick={() => setIsOpen(true)} style={BUTTON_STYLE}>
      Dev menu
    </button>
  );
}
