import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUiLabels } from '../provider/ui-labels';
import { createStyles } from '../theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../tokens/layout';
import { MOTION } from '../tokens/motion';
import { ModalLayer } from './ModalLayer';
import { OverlayContent, type OverlayContentProps } from './OverlayContent';

interface SheetProps extends Omit<OverlayContentProps, 'header'> {
  isOpen: boolean;
  /** Called by the scrim, a downward drag and Android's back button. It must set `isOpen` to false. */
  onClose: () => void;
  /** Shown above the title. */
  illustration?: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({
  isOpen,
  onClose,
  illustration,
  ...contentProps
}: SheetProps): ReactElement {
  const styles = useStyles();
  const labels = useUiLabels();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const isOpenRef = useRef(isOpen);

  useEffect(() => {
    isOpenRef.current = isOpen;
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  // BottomSheet also reports the end of a close that `isOpen` started, which is not a dismissal.
  function handleSheetClosed(): void {
    if (isOpenRef.current) onClose();
  }

  return (
    <ModalLayer isOpen={isOpen} onClose={onClose} label={contentProps.title}>
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          role="button"
          aria-label={labels.close}
          onPress={() => onClose()}
          style={styles.fill}
        />
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={MOTION.spring}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          maxDynamicContentSize={windowHeight - insets.top - MIN_TOUCH_SIZE}
          onClose={handleSheetClosed}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
              <OverlayContent {...contentProps} header={illustration} />
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

// The library's own background and handle are accessible elements with English labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: RADIUS.full,
    height: 5,
    marginVertical: 10,
    width: 36,
  },
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
}));
