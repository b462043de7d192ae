import type { Task } from '@tabimikan/core';
import { AppText, Card, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircleMarker } from '../../../components/CircleMarker';
import { SUB_SCENE_STRINGS } from '../sub-scene.strings';

export function TaskCard({ tasks }: { tasks: readonly Task[] }): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {SUB_SCENE_STRINGS.tasksTitle}
      </AppText>
      {tasks.map((task, index) => (
        <View key={task.id} style={styles.row}>
          <CircleMarker content={index + 1} tone="brand" size={24} />
          <AppText style={styles.prompt}>{task.promptZh}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  prompt: { flex: 1 },
});
