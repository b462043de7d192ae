import { Badge, SPACING, useIsNarrowLayout, type Tone } from '@tabimikan/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface LabeledRowProps {
  label: string;
  tone?: Tone;
  /** A button at the right edge. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A badge beside `children`. In a narrow layout, `children` get the full width under the badge. */
export function LabeledRow({ label, tone, trailing, children }: LabeledRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Badge label={label} tone={tone} />
        <View style={styles.content}>{!isNarrow && children}</View>
        {trailing}
      </View>
      {isNarrow && children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xxs },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  content: { flex: 1 },
});
