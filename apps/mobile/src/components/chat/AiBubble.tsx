import type { Portrait } from '@tabimikan/core';
import { createStyles, RADIUS, selectStyles, SPACING } from '@tabimikan/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RolePortrait } from '../RolePortrait';
import { PORTRAIT_SIZE, usePortraitOffset } from './usePortraitOffset';

interface AiBubbleProps {
  /** Null when a content update has removed the sub-scene. */
  portrait: Portrait | null;
  children: ReactNode;
}

export function AiBubble({ portrait, children }: AiBubbleProps): ReactElement {
  const styles = useStyles();
  const hasPortrait = usePortraitOffset() > 0 && portrait !== null;
  return (
    <View style={selectStyles(styles, 'row', { inset: hasPortrait })}>
      {hasPortrait && <RolePortrait portrait={portrait} size={PORTRAIT_SIZE} />}
      <View style={styles.bubble}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.sm },
  inset: { paddingRight: SPACING.xl },
  bubble: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: SPACING.xs,
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingTop: SPACING.sm,
  },
}));
