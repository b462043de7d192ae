import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUiLabels } from '../provider/ui-labels';
import { AppText } from '../text/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '../tokens/layout';
import { IconButton } from './IconButton';

const MAX_TITLE_FONT_SCALE = 1.2;

interface ScreenHeaderProps {
  title?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** Shows a close button. */
  onClose?: () => void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A transparent header that includes the top safe-area inset. */
export function ScreenHeader({
  title,
  onBack,
  onClose,
  trailing,
  style,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const labels = useUiLabels();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }, style]}>
      <View style={styles.slot}>
        {onBack && (
          <IconButton icon={CaretLeftIcon} iconWeight="bold" label={labels.back} onPress={onBack} />
        )}
        {onClose && (
          <IconButton icon={XIcon} iconWeight="bold" label={labels.close} onPress={onClose} />
        )}
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  slot: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
});
