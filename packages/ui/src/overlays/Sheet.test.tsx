import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { UiWrapper } from '../../test/UiWrapper';
import { Sheet } from './Sheet';

jest.useFakeTimers();

function renderOpenSheet() {
  const onClose = jest.fn();
  render(<Sheet isOpen title="Offline" onClose={onClose} />, { wrapper: UiWrapper });
  const closeSheet = () =>
    screen.rerender(<Sheet isOpen={false} title="Offline" onClose={onClose} />);
  return { onClose, closeSheet };
}

function finishCloseAnimation() {
  act(() => screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props.onClose());
}

it('shows its content only while it is open', () => {
  const { closeSheet } = renderOpenSheet();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  closeSheet();

  expect(screen.queryByText('Offline')).toBeNull();
});

it.each([
  ['the scrim', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
  ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ['a downward drag', finishCloseAnimation],
])('calls onClose for %s', (_source, dismissSheet) => {
  const { onClose } = renderOpenSheet();

  dismissSheet();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('does not call onClose when its owner closes it', () => {
  const { onClose, closeSheet } = renderOpenSheet();

  closeSheet();
  finishCloseAnimation();

  expect(onClose).not.toHaveBeenCalled();
});
