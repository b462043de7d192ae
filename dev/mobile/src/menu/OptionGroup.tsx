import { AppText, Button, Card, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Option {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

interface OptionGroupProps {
  title: string;
  detail?: string;
  options: Option[];
}

/** Each button's accessible name is `<title>: <label>`. */
export function OptionGroup({ title, detail, options }: OptionGroupProps): ReactElement {
  return (
    <Card style={styles.group}>
      <AppText variant="heading">{title}</AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
      <View style={styles.options}>
        {options.map(({ label, isSelected, onPress }) => (
          <Button
            key={label}
            label={label}
            aria-label={`${title}: ${label}`}
            size="small"
            variant={isSelected ? 'primary' : 'secondary'}
            onPress={onPress}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
