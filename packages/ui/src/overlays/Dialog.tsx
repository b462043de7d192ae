import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeInView } from '../motion/FadeInView';
import { createStyles } from '../theme/create-styles';
import { selectStyles } from '../theme/select-styles';
import { RADIUS, SPACING } from '../tokens/layout';
import { ModalLayer } from './ModalLayer';
import { OverlayContent, type OverlayContentProps } from './OverlayContent';

const ILLUSTRATION_OVERLAP = 44;

interface DialogProps extends OverlayContentProps {
  isOpen: boolean;
  /** Called by Android's back button. Actions do not call it. */
  onClose: () => void;
  title: string;
  /** Overlaps the top edge of the card. */
  illustration?: ReactNode;
}

export function Dialog({
  isOpen,
  onClose,
  illustration,
  ...contentProps
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasIllustration = Boolean(illustration);

  return (
    <ModalLayer isOpen={isOpen} onClose={onClose} label={contentProps.title}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.viewport,
          { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <FadeInView style={styles.dialog}>
          {hasIllustration && <View style={styles.illustration}>{illustration}</View>}
          <View style={selectStyles(styles, 'card', { illustratedCard: hasIllustration })}>
            <OverlayContent {...contentProps} />
          </View>
        </FadeInView>
      </ScrollView>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  viewport: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
  },
  dialog: { maxWidth: 330, width: '100%' },
  illustration: { alignItems: 'center', marginBottom: -ILLUSTRATION_OVERLAP, zIndex: 1 },
  card: {
    backgroundColor: colors.surface,
    borderCurve: 'continuous',
    borderRadius: RADIUS.sheet,
    padding: SPACING.xl,
    paddingTop: SPACING.xxl,
  },
  illustratedCard: { paddingTop: ILLUSTRATION_OVERLAP + SPACING.sm },
}));
