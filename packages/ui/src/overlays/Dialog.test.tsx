import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { UiWrapper } from '../../test/UiWrapper';
import { Dialog } from './Dialog';

jest.useFakeTimers();

const OPTIONS = { wrapper: UiWrapper };

it('shows its content only while it is open', () => {
  const props = { title: 'Leave?', onClose: jest.fn() };
  render(<Dialog {...props} isOpen={false} />, OPTIONS);
  expect(screen.queryByText('Leave?')).toBeNull();

  screen.rerender(<Dialog {...props} isOpen />);
  expect(screen.getByText('Leave?')).toBeOnTheScreen();

  screen.rerender(<Dialog {...props} isOpen={false} />);
  expect(screen.queryByText('Leave?')).toBeNull();
});

it('calls the action that is pressed, and not onClose', () => {
  const onClose = jest.fn();
  const onPress = jest.fn();
  render(
    <Dialog isOpen title="Leave?" onClose={onClose} actions={[{ label: 'Leave', onPress }]} />,
    OPTIONS,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

it("calls onClose for Android's back button", () => {
  const onClose = jest.fn();
  render(<Dialog isOpen title="Leave?" onClose={onClose} />, OPTIONS);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('presents only the latest of two open dialogs', () => {
  render(
    <>
      <Dialog isOpen title="First" onClose={jest.fn()} />
      <Dialog isOpen title="Second" onClose={jest.fn()} />
    </>,
    OPTIONS,
  );

  expect(screen.UNSAFE_getAllByType(Modal).map((modal) => modal.props.visible)).toEqual([
    false,
    true,
  ]);
});
