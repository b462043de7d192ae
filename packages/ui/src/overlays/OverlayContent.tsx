import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonGroup, type ButtonGroupProps } from '../components/ButtonGroup';
import { AppText } from '../text/AppText';
import { SPACING } from '../tokens/layout';

export interface OverlayContentProps {
  title?: string;
  message?: string;
  /** Shown above the title, such as a Badge. */
  header?: ReactNode;
  /** Shown between the message and the actions. */
  children?: ReactNode;
  actions?: ButtonGroupProps['actions'];
  actionLayout?: ButtonGroupProps['layout'];
}

/** The body that Dialog and Sheet share. */
export function OverlayContent({
  title,
  message,
  header,
  children,
  actions,
  actionLayout,
}: OverlayContentProps): ReactElement {
  return (
    <View style={styles.content}>
      {Boolean(header ?? title ?? message) && (
        <View style={styles.heading}>
          {header}
          {title !== undefined && (
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          )}
        </View>
      )}
      {children}
      {actions && <ButtonGroup actions={actions} layout={actionLayout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  heading: { alignItems: 'center', gap: SPACING.sm },
});
