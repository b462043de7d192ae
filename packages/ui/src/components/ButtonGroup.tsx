import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectStyles } from '../theme/select-styles';
import { SPACING } from '../tokens/layout';
import { Button, type ButtonProps } from './Button';

export type ButtonAction = Omit<ButtonProps, 'size' | 'style'>;

export interface ButtonGroupProps {
  /** In display order. Each `variant` defaults to `primary`. */
  actions: readonly ButtonAction[];
  /** `paired` is one row, with the last action widest; it wraps when the labels do not fit. */
  layout?: 'stacked' | 'paired';
}

export function ButtonGroup({ actions, layout = 'stacked' }: ButtonGroupProps): ReactElement {
  const isPaired = layout === 'paired';
  return (
    <View style={selectStyles(styles, 'group', { row: isPaired })}>
      {actions.map((action, index) => (
        <Button
          key={index}
          {...action}
          style={selectStyles(styles, {
            narrow: isPaired,
            wide: isPaired && index === actions.length - 1,
          })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignSelf: 'stretch', columnGap: SPACING.gap, rowGap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  narrow: { flexGrow: 2, flexShrink: 1 },
  wide: { flexGrow: 3 },
});
