import { clsx } from 'clsx';

type StyleCondition<Name> = Name | { [Key in Name & string]?: boolean } | false | null;

type SelectedName<Condition> = Condition extends object ? keyof Condition : Condition;

/** Maps clsx conditions to style entries: `selectStyles(styles, 'row', { active: isActive })`. */
export function selectStyles<
  Styles extends object,
  Conditions extends StyleCondition<keyof Styles & string>[],
>(
  styles: Styles,
  ...conditions: Conditions
): Styles[SelectedName<Conditions[number]> & keyof Styles][] {
  return clsx(conditions)
    .split(' ')
    .filter(
      (name): name is SelectedName<Conditions[number]> & keyof Styles & string => name in styles,
    )
    .map((name) => styles[name]);
}
