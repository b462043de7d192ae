import type { PreviewLine, SubScene } from '@tabimikan/core';

interface DialogueEntry {
  line: PreviewLine;
  /** The index into `previewLines`. */
  lineIndex: number;
  /** True for a learner line that can be said instead of the line before it. */
  isAlternative: boolean;
}

export interface DialogueSection {
  /** Null for lines that belong to no task. */
  task: { number: number; promptZh: string } | null;
  entries: DialogueEntry[];
}

/** Groups consecutive lines by task, keeping the order in which they are spoken. */
export function buildDialogueSections({
  previewLines,
  tasks,
}: Pick<SubScene, 'previewLines' | 'tasks'>): DialogueSection[] {
  const taskById = new Map<string | null, DialogueSection['task']>(
    tasks.map(({ id, promptZh }, index) => [id, { number: index + 1, promptZh }]),
  );
  const sections: DialogueSection[] = [];
  previewLines.forEach((line, lineIndex) => {
    const previousLine = previewLines[lineIndex - 1];
    if (previousLine?.taskId === line.taskId) {
      const isAlternative = previousLine.speaker === 'learner' && line.speaker === 'learner';
      sections.at(-1)?.entries.push({ line, lineIndex, isAlternative });
    } else {
      const task = taskById.get(line.taskId) ?? null;
      sections.push({ task, entries: [{ line, lineIndex, isAlternative: false }] });
    }
  });
  return sections;
}
