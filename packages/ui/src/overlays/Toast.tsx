import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, type ViewStyle } from 'react-native';
import { AppIcon, type IconComponent } from '../components/AppIcon';
import { PressableSurface } from '../components/PressableSurface';
import { FadeInView } from '../motion/FadeInView';
import { AppText } from '../text/AppText';
import { createStyles } from '../theme/create-styles';
import { RADIUS, SPACING } from '../tokens/layout';

const TONE_ICONS = { info: InfoIcon, success: CheckCircleIcon, danger: WarningCircleIcon };

export interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  /** Replaces the tone's icon. */
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastOptions {
  style?: StyleProp<ViewStyle>;
}

/** The capsule alone, for a screen that positions it. `useToast` shows a timed one. */
export function Toast({ message, tone = 'info', icon, action, style }: ToastProps): ReactElement {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <FadeInView role="alert" style={[styles.toast, style]}>
      <AppIcon icon={icon ?? TONE_ICONS[tone]} size={20} color="onToast" weight="fill" />
      <AppText color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressableSurface color="toast" onPress={() => action.onPress()} style={styles.action}>
          <AppText weight="bold" color="toastAction" align="center">
            {action.label}
          </AppText>
        </PressableSurface>
      )}
    </FadeInView>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    alignItems: 'center',
    backgroundColor: colors.toast,
    borderRadius: RADIUS.button,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    flexDirection: 'row',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    marginRight: -SPACING.md,
    paddingHorizontal: SPACING.md,
  },
}));
