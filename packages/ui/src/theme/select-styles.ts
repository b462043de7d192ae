import { clsx } from 'clsx';

type StyleCondition<Name extends string> = Name | Partial<Record<Name, boolean>> | false | null;

/** Maps clsx-style conditions to style entries: `selectStyles(styles, 'row', { active: isActive })`. */
export function selectStyles<
  Styles extends Record<string, object>,
  Name extends keyof Styles & string,
>(styles: Styles, ...conditions: StyleCondition<Name>[]): Styles[Name][] {
  return clsx(conditions)
    .split(' ')
    .filter((name): name is Name => name in styles)
    .map((name) => styles[name]);
}
