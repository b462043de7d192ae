import { getPracticePoints, MAX_QUALITY, roundQuality, type MascotStage } from '@tabimikan/core';
import { AppText, Badge, ScoreRing, SPACING, StatRow, type Stat } from '@tabimikan/ui';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../../../components/mascot/Mascot';
import type { EndedSession } from '../../../state/sessions/session.schema';
import { getBeatenScore, getOutcome } from '../result.rules';
import { RESULT_STRINGS } from '../result.strings';

const MASCOT_SIZE = 136;

interface ScoreSummaryProps {
  session: EndedSession;
  stage: MascotStage;
  isPaused: boolean;
}

export function ScoreSummary({ session, stage, isPaused }: ScoreSummaryProps): ReactElement {
  const { score } = session.result;
  return (
    <>
      <View style={styles.row}>
        <Mascot
          stage={stage}
          size={MASCOT_SIZE}
          isPaused={isPaused}
          accessibilityLabel={RESULT_STRINGS.mascotLabel}
        />
        {score !== null && <ScoreRing score={score} label={RESULT_STRINGS.score} />}
      </View>
      <AppText role="heading" variant="title" align="center">
        {RESULT_STRINGS.headlines[getOutcome(session)]}
      </AppText>
      {score === null ? (
        <AppText color="textSecondary" align="center">
          {RESULT_STRINGS.noTurnsDetail}
        </AppText>
      ) : (
        <>
          <SessionBadges session={session} />
          <StatRow stats={listStats(session)} />
        </>
      )}
    </>
  );
}

function SessionBadges({ session }: { session: EndedSession }): ReactElement | null {
  const beatenScore = getBeatenScore(session);
  const hintCount = session.hintedTaskIds.length;
  if (beatenScore === null && hintCount === 0) return null;

  return (
    <View style={styles.row}>
      {beatenScore !== null && (
        <Badge
          label={RESULT_STRINGS.formatNewBest(beatenScore)}
          tone="success"
          icon={TrophyIcon}
          iconWeight="fill"
        />
      )}
      {hintCount > 0 && (
        <Badge
          label={RESULT_STRINGS.formatHintCount(hintCount)}
          tone="info"
          icon={LightbulbIcon}
          iconWeight="fill"
        />
      )}
    </View>
  );
}

function listStats({ result, taskCount }: EndedSession): Stat[] {
  return [
    { label: RESULT_STRINGS.tasksMet, value: `${result.tasksMet.length}/${taskCount}` },
    {
      label: RESULT_STRINGS.quality,
      value: roundQuality(result.quality),
      suffix: `/\u00A0${MAX_QUALITY}`,
    },
    {
      label: RESULT_STRINGS.points,
      value: `+${getPracticePoints(result.score)}`,
      color: 'brandText',
    },
  ];
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.xs,
  },
});
