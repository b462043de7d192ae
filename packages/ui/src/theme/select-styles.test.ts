import { expect, it } from 'vitest';
import { selectStyles } from './select-styles';

const styles = { row: { flex: 1 }, active: { opacity: 1 }, disabled: { opacity: 0.5 } };

it('returns the named styles and those whose condition is true, in order', () => {
  expect(selectStyles(styles, 'row', { active: true, disabled: false })).toEqual([
    styles.row,
    styles.active,
  ]);
});

it('returns no styles when every condition is false', () => {
  expect(selectStyles(styles, false, null, { active: false })).toEqual([]);
});
