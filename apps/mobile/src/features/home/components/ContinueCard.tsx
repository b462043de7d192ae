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
  useIsNarrowLayout,
} from '@tabimikan/ui';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LevelIcon } from '../../../components/LevelIcon';
import { HOME_STRINGS } from '../home.strings';
import type { Suggestion } from '../suggestion.rules';

const MIN_WIDTH_FOR_ICON = 300;

interface ContinueCardProps {
  suggestions: (Suggestion & { level: Level })[];
  onOpen: (subSceneId: string) => void;
}

export function ContinueCard({ suggestions, onOpen }: ContinueCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_ICON);
  const [mainSuggestion, nextSuggestion] = suggestions;

  return (
    <Card hasPadding={false}>
      {mainSuggestion && (
        <PressableSurface
          aria-label={[
            HOME_STRINGS.suggestions[mainSuggestion.kind],
            mainSuggestion.subScene.titleZh,
            HOME_STRINGS.formatLevel(mainSuggestion.level),
          ].join('，')}
          pressedColor="surfacePressed"
          onPress={() => onOpen(mainSuggestion.subScene.id)}
          style={styles.row}
        >
          {!isNarrow && <LevelIcon level={mainSuggestion.level} />}
          <View style={styles.labels}>
            <AppText variant="label" weight="bold" color="brandText">
              {HOME_STRINGS.suggestions[mainSuggestion.kind]}
            </AppText>
            <AppText variant="heading">{mainSuggestion.subScene.titleZh}</AppText>
            <AppText variant="caption" color="textTertiary">
              {HOME_STRINGS.formatLevel(mainSuggestion.level)}
            </AppText>
          </View>
          <View style={styles.arrow}>
            <AppIcon icon={ArrowRightIcon} color="onBrand" weight="bold" />
          </View>
        </PressableSurface>
      )}
      {nextSuggestion && (
        <>
          <Divider isInset />
          <ListRow
            title={nextSuggestion.subScene.titleZh}
            leading={
              <AppText variant="label" weight="bold" color="brandText" style={styles.nextLabel}>
                {HOME_STRINGS.suggestions[nextSuggestion.kind]}
              </AppText>
            }
            onPress={() => onOpen(nextSuggestion.subScene.id)}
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
