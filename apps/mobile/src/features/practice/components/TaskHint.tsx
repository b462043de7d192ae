import { getSuggestedReplies, type SubScene, type Task } from '@tabimikan/core';
import { AppText, createStyles, IconButton, RADIUS, SPACING } from '@tabimikan/ui';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { PRACTICE_STRINGS } from '../practice.strings';
import { Suggestion } from './Suggestion';

const STRINGS = PRACTICE_STRINGS.hint;

interface TaskHintProps {
  subScene: SubScene;
  task: Task;
  onFill(text: string): void;
  onClose(): void;
}

/** The preview's replies for `task`, one at a time. It scrolls when the screen is too short. */
export function TaskHint({ subScene, task, onFill, onClose }: TaskHintProps): ReactElement {
  const styles = useStyles();
  const [replyIndex, setReplyIndex] = useState(0);
  const replies = getSuggestedReplies(subScene, task.id);
  const reply = replies[replyIndex];

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="label" weight="bold" color="brandText" style={styles.title}>
          {STRINGS.formatTitle(task.promptZh)}
        </AppText>
        {replies.length > 1 && (
          <IconButton
            icon={ArrowsClockwiseIcon}
            label={STRINGS.next}
            variant="plain"
            size="small"
            iconColor="brandText"
            onPress={() => setReplyIndex((replyIndex + 1) % replies.length)}
          />
        )}
        <IconButton
          icon={XIcon}
          label={STRINGS.close}
          variant="plain"
          size="small"
          iconColor="textSecondary"
          onPress={onClose}
        />
      </View>
      {reply && <Suggestion line={reply} onFill={onFill} />}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.brandTint, borderRadius: RADIUS.button, flexGrow: 0 },
  content: { paddingBottom: SPACING.md, paddingHorizontal: 14 },
  header: { alignItems: 'center', flexDirection: 'row', marginRight: -SPACING.md },
  title: { flex: 1 },
}));
