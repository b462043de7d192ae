import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../text/AppText';
import { SPACING } from '../tokens/layout';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  /** A string is shown as a caption. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  leading,
  trailing,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      {leading}
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="caption" color="textTertiary" style={styles.caption}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  caption: { flexShrink: 1 },
});
