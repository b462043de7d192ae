import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles';
import { selectStyles } from '../theme/select-styles';
import { SPACING } from '../tokens/layout';

interface BottomBarProps extends ViewProps {
  isTransparent?: boolean;
}

/** The action area under a screen's scroll view. It includes the bottom safe-area inset. */
export function BottomBar({
  isTransparent = false,
  style,
  ...viewProps
}: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      {...viewProps}
      style={[
        selectStyles(styles, 'bar', { opaque: !isTransparent }),
        { paddingBottom: Math.max(insets.bottom, SPACING.md) },
        style,
      ]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  bar: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  opaque: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
}));
