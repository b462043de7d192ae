import type { Portrait } from '@tabimikan/core';
import { createStyles, RADIUS, SPACING } from '@tabimikan/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RolePortrait } from '../RolePortrait';

const PORTRAIT_SIZE = 32;

/** The distance from a message's left edge to its bubble. */
export const AI_BUBBLE_OFFSET = PORTRAIT_SIZE + SPACING.sm;

interface AiBubbleProps {
  /** Null when a content update has removed the sub-scene. */
  portrait: Portrait | null;
  children: ReactNode;
}

export function AiBubble({ portrait, children }: AiBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {portrait !== null && <RolePortrait portrait={portrait} size={PORTRAIT_SIZE} />}
      <View style={styles.bubble}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingRight: SPACING.xl,
  },
  bubble: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: SPACING.xs,
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingTop: SPACING.sm,
  },
}));
