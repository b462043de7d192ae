import { AppText, NumberText } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SUB_SCENE_LABELS } from './sub-scene-labels.strings';

export function BestScore({ score }: { score: number }): ReactElement {
  return (
    <View accessible aria-label={SUB_SCENE_LABELS.formatBestScore(score)} style={styles.score}>
      <NumberText>{score}</NumberText>
      <AppText variant="label" color="textTertiary">
        {SUB_SCENE_LABELS.bestScore}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'flex-end' } });
