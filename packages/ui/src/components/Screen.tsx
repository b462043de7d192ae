import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { useColors } from '../theme/useColors';

interface ScreenProps extends ViewProps {
  /** Fades the warm colour from the top edge into the background. */
  hasWarmGradient?: boolean;
}

/** The root of a screen. It adds no insets: ScreenHeader and BottomBar add their own. */
export function Screen({
  hasWarmGradient = false,
  style,
  children,
  ...viewProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View {...viewProps} style={[styles.screen, style]}>
      {hasWarmGradient && (
        <LinearGradient
          colors={[colors.warmGradient[0], colors.background]}
          style={styles.gradient}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  gradient: { height: 320, left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
}));
