import { fireEvent, render, screen } from '@testing-library/react-native';
import { UiWrapper } from '../../test/UiWrapper';
import { SearchField } from './SearchField';

it('reports typed text, then an empty string when it is cleared', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search" placeholder="Phrase" onChangeText={onChangeText} />, {
    wrapper: UiWrapper,
  });

  fireEvent.changeText(screen.getByLabelText('Search'), '袋');
  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText.mock.calls).toEqual([['袋'], ['']]);
  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});
