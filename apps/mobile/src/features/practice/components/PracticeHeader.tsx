import type { SubScene } from '@tabimikan/core';
import {
  AppText,
  Button,
  createStyles,
  IconButton,
  RADIUS,
  SPACING,
  useIsNarrowLayout,
} from '@tabimikan/ui';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RolePortrait } from '../../../components/RolePortrait';
import { PRACTICE_STRINGS } from '../practice.strings';
import { ListeningModeButton } from './ListeningModeButton';

const STRINGS = PRACTICE_STRINGS.header;
const WARNING_TURN_COUNT = 3;
const MAX_FONT_SCALE = 1.4;

interface PracticeHeaderProps {
  subScene: SubScene;
  /** Null once the conversation takes no more turns. */
  remainingTurnCount: number | null;
  onLeave(): void;
  onEnd(): void;
  children: ReactNode;
}

export function PracticeHeader({
  subScene,
  remainingTurnCount,
  onLeave,
  onEnd,
  children,
}: PracticeHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <View style={styles.row}>
        <IconButton icon={XIcon} label={STRINGS.leave} variant="muted" onPress={onLeave} />
        {!isNarrow && <RolePortrait portrait={subScene.portrait} size={40} />}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subScene.aiRoleZh}
          </AppText>
          <TurnCounter remainingTurnCount={remainingTurnCount} />
        </View>
        <ListeningModeButton />
        {remainingTurnCount !== null && (
          <Button label={STRINGS.end} variant="secondary" size="small" onPress={onEnd} />
        )}
      </View>
      {children}
    </View>
  );
}

function TurnCounter({
  remainingTurnCount,
}: Pick<PracticeHeaderProps, 'remainingTurnCount'>): ReactElement {
  if (remainingTurnCount !== null && remainingTurnCount <= WARNING_TURN_COUNT) {
    return (
      <AppText
        variant="caption"
        weight="bold"
        color="dangerText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {STRINGS.formatLastTurns(remainingTurnCount)}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="textTertiary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {remainingTurnCount === null
        ? STRINGS.closed
        : STRINGS.formatRemainingTurns(remainingTurnCount)}
    </AppText>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: `0 1px 0 ${colors.border}`,
    paddingBottom: SPACING.xs,
    zIndex: 1,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  titles: { flex: 1 },
}));
