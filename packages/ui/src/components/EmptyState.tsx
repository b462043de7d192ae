import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../text/AppText';
import { SPACING } from '../tokens/layout';
import { Button } from './Button';
import type { ButtonAction } from './ButtonGroup';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  body?: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  illustration,
  title,
  body,
  action,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {illustration}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {body !== undefined && (
        <AppText color="textSecondary" align="center">
          {body}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xxxl,
  },
  action: { marginTop: SPACING.lg, minWidth: 180, paddingHorizontal: SPACING.xxl },
});
