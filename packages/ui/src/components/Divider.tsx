import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { selectStyles } from '../theme/select-styles';
import { SPACING } from '../tokens/layout';

interface DividerProps {
  orientation?: 'horizontal' | 'vertical';
  /** Indents both ends by the card padding, for use between ListRows. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({
  orientation = 'horizontal',
  isInset = false,
  style,
}: DividerProps): ReactElement {
  const styles = useStyles();
  return <View style={[selectStyles(styles, 'line', orientation, { inset: isInset }), style]} />;
}

const useStyles = createStyles((colors) => ({
  line: { alignSelf: 'stretch', backgroundColor: colors.border },
  horizontal: { height: 1 },
  vertical: { width: 1 },
  inset: { marginHorizontal: SPACING.card },
}));
