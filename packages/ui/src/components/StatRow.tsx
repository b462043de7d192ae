import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { NumberText } from '../text/NumberText';
import type { ColorRole } from '../tokens/colors';
import { SPACING } from '../tokens/layout';
import { Card } from './Card';
import { Divider } from './Divider';

export interface Stat {
  label: string;
  value: string | number;
  /** Smaller text after the value, such as "/ 10". */
  suffix?: string;
  color?: ColorRole;
}

/** A card of figures with dividers between them. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <Card hasPadding={false} style={styles.row}>
      {stats.map(({ label, value, suffix, color }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider orientation="vertical" />}
          <View
            accessible
            role="group"
            aria-label={[label, value, suffix].join(' ').trim()}
            style={styles.stat}
          >
            <View style={styles.figure}>
              <NumberText color={color}>{value}</NumberText>
              {suffix !== undefined && (
                <NumberText variant="caption" color="textTertiary">
                  {suffix}
                </NumberText>
              )}
            </View>
            <AppText variant="label" color="textTertiary" align="center">
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.md },
  figure: {
    alignItems: 'baseline',
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  stat: { flex: 1, paddingHorizontal: SPACING.xs },
});
