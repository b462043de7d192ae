import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../theme/create-styles';
import { selectStyles } from '../theme/select-styles';
import { MOTION } from '../tokens/motion';
import { OverlayHost, useIsTopModal } from './OverlayHost';
import { useToast } from './ToastProvider';

interface ModalLayerProps {
  isOpen: boolean;
  /** Called by Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  label: string | undefined;
  children: ReactNode;
}

/** A scrim above the navigator. While it fades out it shows the last children that were open. */
export function ModalLayer({ children, ...props }: ModalLayerProps): ReactElement | null {
  const { isOpen } = props;
  const [retainedChildren, setRetainedChildren] = useState<ReactNode>(null);
  if (isOpen && children !== retainedChildren) setRetainedChildren(children);

  useEffect(() => {
    if (isOpen || retainedChildren === null) return;
    const timeoutId = setTimeout(() => setRetainedChildren(null), MOTION.fadeMs);
    return () => clearTimeout(timeoutId);
  }, [isOpen, retainedChildren]);

  return retainedChildren === null ? null : <ScrimModal {...props}>{retainedChildren}</ScrimModal>;
}

function ScrimModal({ isOpen, onClose, label, children }: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const isTopModal = useIsTopModal();
  const { hideToast } = useToast();
  const opacity = useSharedValue(0);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      hideToast();
    }
    opacity.set(
      withTiming(isOpen ? 1 : 0, { duration: MOTION.fadeMs, reduceMotion: ReduceMotion.Never }),
    );
  }, [hideToast, isOpen, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Modal
      visible={isTopModal}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        style={[selectStyles(styles, 'scrim', { closing: !isOpen }), animatedStyle]}
      >
        <OverlayHost>{children}</OverlayHost>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  closing: { pointerEvents: 'none' },
}));
