import {
  alignFurigana,
  getSuggestedReplies,
  isAmbiguousAlignment,
  type SubScene,
} from '@tabimikan/core';
import type { FieldIssue } from './content-issue';

interface ReadingField {
  path: readonly PropertyKey[];
  ja: string;
  kana: string;
}

export function listReadings(subScene: SubScene): ReadingField[] {
  return [
    ...(['previewLines', 'keyPhrases'] as const).flatMap((field) =>
      subScene[field].map(({ ja, kana }, index) => ({ path: [field, index, 'kana'], ja, kana })),
    ),
    ...subScene.commonMistakes.map(({ better, betterKana }, index) => ({
      path: ['commonMistakes', index, 'betterKana'],
      ja: better,
      kana: betterKana,
    })),
  ];
}

function checkReading({ path, ja, kana }: ReadingField): FieldIssue[] {
  if (alignFurigana(ja, kana) === null) {
    const message = `Reading "${kana}" does not align with "${ja}"; repeat its kana exactly and write the rest in kana`;
    return [{ path, message }];
  }
  if (isAmbiguousAlignment(ja, kana)) {
    const message = `Reading "${kana}" aligns with "${ja}" in more than one way; put spaces between words only`;
    return [{ path, message }];
  }
  return [];
}

function checkTasks(subScene: SubScene): FieldIssue[] {
  return subScene.tasks.flatMap(({ id }, index) => {
    const path = ['tasks', index, 'id'];
    if (subScene.tasks.findIndex((task) => task.id === id) < index) {
      return [{ path, message: `Duplicate task id "${id}"` }];
    }
    if (getSuggestedReplies(subScene, id).length === 0) {
      return [{ path, message: `Task "${id}" has no learner line in previewLines` }];
    }
    return [];
  });
}

function checkTaskReferences(subScene: SubScene): FieldIssue[] {
  const taskIds = subScene.tasks.map((task) => task.id);
  return (['previewLines', 'commonMistakes'] as const).flatMap((field) =>
    subScene[field].flatMap(({ taskId }, index) => {
      if (taskId === null || taskIds.includes(taskId)) return [];
      const message = `Unknown task "${taskId}"; expected one of ${taskIds.join(', ')}`;
      return [{ path: [field, index, 'taskId'], message }];
    }),
  );
}

function checkSpeakers({ previewLines }: SubScene): FieldIssue[] {
  return [...new Set([0, previewLines.length - 1])]
    .filter((index) => previewLines[index]?.speaker !== 'other')
    .map((index) => ({
      path: ['previewLines', index, 'speaker'],
      message: 'Expected "other", who speaks the first and the last line',
    }));
}

export function checkSubScene(subScene: SubScene): FieldIssue[] {
  return [
    ...checkTasks(subScene),
    ...checkTaskReferences(subScene),
    ...checkSpeakers(subScene),
    ...listReadings(subScene).flatMap(checkReading),
  ];
}
