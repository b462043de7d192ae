import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from './AppText';

/** A prominent figure, such as a score or a price. */
export function NumberText({
  variant = 'title',
  ...textProps
}: Omit<AppTextProps, 'font'>): ReactElement {
  return <AppText weight="bold" {...textProps} variant={variant} font="latin" />;
}
