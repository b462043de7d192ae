import type { Level } from '@tabimikan/core';
import {
  AppIcon,
  AppText,
  Card,
  createStyles,
  Divider,
  ListRow,
  MIN_TOUCH_SIZE,
  PressableSurface,
  RADIUS,
  SPACING,
} from '@tabimikan/ui';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LevelIcon } from '../../../components/LevelIcon';
import { HOME_STRINGS } from '../home.strings';
import type { Suggestion } from '../suggestion.rules';

interface ContinueCardProps {
  suggestions: (Suggestion & { level: Level })[];
  onOpen: (subSceneId: string) => void;
}

export function ContinueCard({ suggestions, onOpen }: ContinueCardProps): ReactElement {
  const styles = useStyles();
  const [main, next] = suggestions;

  return (
    <Card hasPadding={false}>
      {main && (
        <PressableSurface
          aria-label={[
            HOME_STRINGS.suggestions[main.kind],
            main.subScene.titleZh,
            HOME_STRINGS.formatLevel(main.level),
          ].join('，')}
          pressedColor="surfacePressed"
          onPress={() => onOpen(main.subScene.id)}
          style={styles.row}
        >
          <LevelIcon level={main.level} size={56} />
          <View style={styles.labels}>
            <AppText variant="label" weight="bold" color="brandText">
              {HOME_STRINGS.suggestions[main.kind]}
            </AppText>
            <AppText variant="heading">{main.subScene.titleZh}</AppText>
            <AppText variant="caption" color="textTertiary">
              {HOME_STRINGS.formatLevel(main.level)}
            </AppText>
          </View>
          <View style={styles.arrow}>
            <AppIcon icon={ArrowRightIcon} color="onBrand" weight="bold" />
          </View>
        </PressableSurface>
      )}
      {next && (
        <>
          <Divider isInset />
          <ListRow
            title={next.subScene.titleZh}
            leading={
              <AppText variant="label" weight="bold" color="brandText" style={styles.nextLabel}>
                {HOME_STRINGS.suggestions[next.kind]}
              </AppText>
            }
            onPress={() => onOpen(next.subScene.id)}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: SPACING.card },
  labels: { flex: 1 },
  nextLabel: { maxWidth: '45%' },
  arrow: {
    alignItems: 'center',
    backgroundColor: colors.brand,
    borderRadius: RADIUS.full,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
}));
