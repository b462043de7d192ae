import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow';

it.each([true, false])('is one switch that toggles from %s', (value) => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="Romaji" value={value} onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { checked: value }));

  expect(onValueChange).toHaveBeenCalledWith(!value);
});
