import { AppText, Card, SectionHeader, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PhraseRow } from '../../../components/PhraseRow';
import { useBookmark } from '../../../state/bookmarks/useBookmark';
import { useSetting } from '../../../state/settings/useSetting';
import type { MissedTask } from '../result.rules';
import { RESULT_STRINGS } from '../result.strings';

interface MissedTasksSectionProps {
  missedTasks: MissedTask[];
}

export function MissedTasksSection({ missedTasks }: MissedTasksSectionProps): ReactElement | null {
  if (missedTasks.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={RESULT_STRINGS.missedTasksTitle}
        trailing={RESULT_STRINGS.missedTasksCaption}
      />
      {missedTasks.map((missedTask) => (
        <MissedTaskCard key={missedTask.task.id} {...missedTask} />
      ))}
    </>
  );
}

function MissedTaskCard({ task, reply }: MissedTask): ReactElement {
  const showRomaji = useSetting('showRomaji');
  const bookmark = useBookmark(reply);
  return (
    <Card style={styles.card}>
      <AppText variant="caption" weight="bold" color="brandText">
        {task.promptZh}
      </AppText>
      <PhraseRow line={reply} showRomaji={showRomaji} bookmark={bookmark} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
