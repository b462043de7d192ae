import type { SubScene } from '@tabimikan/core';
import type { CaseGroupInput } from './case.schema';

/** Preview replies that arguably also meet a later task of their sub-scene. */
export const OPTIONAL_TASK_IDS_BY_REPLY: Record<string, string[]> = {
  'このリュックを返品したいんですが。': ['resolution'],
  'まだです。全部ここにあります。': ['goods'],
  '今朝からおなかが痛くて、2回吐きました。': ['pain'],
  'おなかが痛いです。吐き気もあって、朝、吐きました。': ['pain'],
  'パスポートが入ったポーチをなくしました。': ['description'],
  '落とし物をしました。パスポートとポーチです。': ['description'],
};

/** Common mistakes that are valid Japanese, and wrong only for what the learner meant to say. */
export const AMBIGUOUS_MISTAKES = [
  '私の箱が出てきません。',
  '部屋をキャンセルします。',
  '走って何分ですか。',
  '猪肉の定食をください。',
  'パスワードを忘れて、アプリに登録できません。',
];

export function listReplyGroups({ id, previewLines }: SubScene): CaseGroupInput[] {
  return previewLines.flatMap(({ speaker, taskId, ja }) => {
    if (speaker !== 'learner' || taskId === null) return [];
    return {
      subSceneId: id,
      askedTaskId: taskId,
      texts: [ja],
      expectedTaskIds: [taskId],
      optionalTaskIds: OPTIONAL_TASK_IDS_BY_REPLY[ja],
      correction: 'forbidden',
    };
  });
}

/** The task is optional, since many of these lines use a word that a listener would not know. */
export function listMistakeGroups({ id, commonMistakes }: SubScene): CaseGroupInput[] {
  return commonMistakes.map(({ taskId, original }) => ({
    subSceneId: id,
    askedTaskId: taskId,
    texts: [original],
    expectedTaskIds: [],
    optionalTaskIds: [taskId],
    correction: AMBIGUOUS_MISTAKES.includes(original) ? 'optional' : 'required',
  }));
}
