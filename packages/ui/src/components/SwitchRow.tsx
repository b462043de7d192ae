import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../theme/useColors';
import { SPACING } from '../tokens/layout';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const switchColors = {
    trackColor: { false: colors.switchTrack, true: colors.brand },
    thumbColor: colors.switchThumb,
    // react-native-web ignores `thumbColor` while `value` is true.
    activeThumbColor: colors.switchThumb,
  };

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.control}>
          <Switch value={value} {...switchColors} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { marginVertical: -SPACING.xs, pointerEvents: 'none' },
});
