import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { UiWrapper } from '../../test/UiWrapper';
import type { ToastOptions } from './Toast';
import { useToast } from './ToastProvider';

jest.useFakeTimers();

function showToast(options: ToastOptions) {
  const { result } = renderHook(useToast, { wrapper: UiWrapper });
  act(() => result.current.showToast(options));
}

it('announces its message to screen readers', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  showToast({ message: 'Saved' });

  expect(announce).toHaveBeenCalledWith('Saved');
});

it('hides after its timeout', () => {
  showToast({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Saved')).toBeNull();
});

it('calls its action and hides', () => {
  const onPress = jest.fn();
  showToast({ message: 'Removed', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
