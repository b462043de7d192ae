import { getTasksMet, type Level } from '@tabimikan/core';
import { AppText, Badge, Card, NumberText, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LevelIcon } from '../../../components/LevelIcon';
import type { ClosedSession } from '../../../state/sessions/session.schema';
import { getOutcome } from '../history.rules';
import { HISTORY_STRINGS as STRINGS } from '../history.strings';

interface HistoryRowProps {
  session: ClosedSession;
  level: Level | null;
  onPress: () => void;
}

export function HistoryRow({ session, level, onPress }: HistoryRowProps): ReactElement {
  const outcome = getOutcome(session);
  const correctionCount = session.turns.filter((turn) => turn.correction !== null).length;
  const details = [
    STRINGS.formatTime(session.endedAt),
    outcome.kind === 'refunded'
      ? STRINGS.refundedDetail
      : STRINGS.formatTaskCount(getTasksMet(session.turns).length, session.taskCount),
    ...(correctionCount > 0 ? [STRINGS.formatCorrectionCount(correctionCount)] : []),
  ];

  return (
    <Card onPress={onPress} style={styles.row}>
      {level && <LevelIcon level={level} size={44} />}
      <View style={styles.labels}>
        <AppText weight="bold">{session.titleZh}</AppText>
        <View style={styles.details}>
          {details.map((detail) => (
            <AppText key={detail} variant="caption" color="textTertiary">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      {outcome.kind === 'scored' ? (
        <NumberText color="brandText">
          {outcome.score}
          <AppText variant="label" color="textTertiary">{` ${STRINGS.scoreUnit}`}</AppText>
        </NumberText>
      ) : (
        <Badge label={STRINGS.outcomes[outcome.kind].label} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  labels: { flexBasis: '40%', flexGrow: 1, gap: SPACING.xxs },
  details: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
});
