import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, type ButtonProps } from './Button';

function pressButton(props: Partial<ButtonProps>) {
  const onPress = jest.fn();
  render(<Button label="Start" onPress={onPress} {...props} />);
  const button = screen.getByRole('button', { name: 'Start' });
  fireEvent.press(button);
  return { button, onPress };
}

it('calls onPress', () => {
  expect(pressButton({}).onPress).toHaveBeenCalledTimes(1);
});

it('ignores presses and reports its state while disabled', () => {
  const { button, onPress } = pressButton({ isDisabled: true });

  expect(button).toBeDisabled();
  expect(onPress).not.toHaveBeenCalled();
});

it('ignores presses and reports its state while loading', () => {
  const { button, onPress } = pressButton({ isLoading: true });

  expect(button).toBeBusy();
  expect(onPress).not.toHaveBeenCalled();
});
