import { Card, Divider } from '@tabimikan/ui';
import { Children, type ReactElement, type ReactNode } from 'react';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card hasPadding={false}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider isInset />}
          {row}
        </>
      ))}
    </Card>
  );
}
