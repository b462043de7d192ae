import type { SubScene } from '@tabimikan/core';
import { AppText, Card, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BestScore } from '../../../components/BestScore';
import { RolePortrait } from '../../../components/RolePortrait';
import { SUB_SCENE_STRINGS } from '../sub-scene.strings';

interface RoleCardProps {
  subScene: SubScene;
  bestScore: number | null;
}

export function RoleCard({ subScene, bestScore }: RoleCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <RolePortrait portrait={subScene.portrait} size={52} />
      <View accessible style={styles.labels}>
        <AppText variant="label" color="textTertiary">
          {SUB_SCENE_STRINGS.roleCaption}
        </AppText>
        <AppText variant="heading">{subScene.aiRoleZh}</AppText>
      </View>
      {bestScore !== null && <BestScore score={bestScore} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
});
