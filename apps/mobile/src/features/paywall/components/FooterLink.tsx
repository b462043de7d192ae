import { AppText, PressableSurface, RADIUS, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface FooterLinkProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function FooterLink({ label, isDisabled = false, onPress }: FooterLinkProps): ReactElement {
  return (
    <PressableSurface disabled={isDisabled} onPress={() => onPress()} style={styles.link}>
      <AppText
        variant="caption"
        weight="bold"
        color={isDisabled ? 'textTertiary' : 'textSecondary'}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: RADIUS.control, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
