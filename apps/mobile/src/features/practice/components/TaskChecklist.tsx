import { findFirstUnmetTask, type SubScene } from '@tabimikan/core';
import { AppIcon, NumberText, PressableSurface, RADIUS, SPACING } from '@tabimikan/ui';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { PRACTICE_STRINGS } from '../practice.strings';
import { MAX_CHECKLIST_FONT_SCALE, TaskRow, type TaskRowProps } from './TaskRow';

const STRINGS = PRACTICE_STRINGS.checklist;
const MIN_HEIGHT_FOR_OPEN_LIST = 700;
const MAX_HEIGHT_RATIO = 0.3;

interface TaskChecklistProps {
  subScene: SubScene;
  tasksMet: readonly string[];
}

/** Collapsed, it shows only the current task. */
export function TaskChecklist({ subScene, tasksMet }: TaskChecklistProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [prefersOpen, setPrefersOpen] = useState(height / fontScale >= MIN_HEIGHT_FOR_OPEN_LIST);
  const isOpen = prefersOpen && !isKeyboardVisible;

  const { tasks } = subScene;
  const currentTask = findFirstUnmetTask(subScene, tasksMet);
  const openRows = tasks.map((task): TaskRowProps => {
    if (task === currentTask) return { prompt: task.promptZh, status: 'current' };
    return { prompt: task.promptZh, status: tasksMet.includes(task.id) ? 'met' : 'upcoming' };
  });
  const collapsedRow: TaskRowProps = currentTask
    ? { prompt: currentTask.promptZh, status: 'current' }
    : { prompt: STRINGS.allTasksMet, status: 'met' };
  const rows = isOpen ? openRows : [collapsedRow];
  const label = [
    STRINGS.formatProgress(tasksMet.length, tasks.length),
    ...rows.map(({ prompt, status }) => `${STRINGS.statuses[status]}：${prompt}`),
  ].join('。');

  function toggleList(): void {
    Keyboard.dismiss();
    setPrefersOpen(!isOpen);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.viewport, { maxHeight: height * MAX_HEIGHT_RATIO }]}
    >
      <PressableSurface
        aria-label={label}
        aria-expanded={isOpen}
        pressedColor="surfacePressed"
        onPress={toggleList}
        style={styles.checklist}
      >
        <View style={styles.rows}>
          {rows.map((row) => (
            <TaskRow key={row.prompt} {...row} />
          ))}
        </View>
        <View style={styles.progress}>
          <NumberText
            maxFontSizeMultiplier={MAX_CHECKLIST_FONT_SCALE}
            variant="caption"
            color="textTertiary"
          >
            {tasksMet.length}/{tasks.length}
          </NumberText>
          <AppIcon icon={isOpen ? CaretUpIcon : CaretDownIcon} size={16} color="textTertiary" />
        </View>
      </PressableSurface>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0 },
  checklist: {
    alignItems: 'flex-start',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 11,
  },
  rows: { flex: 1, gap: 7 },
  progress: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, minHeight: 22 },
});
