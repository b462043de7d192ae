import { getTasksMet, type JapaneseLine, type Task, type Turn } from '@tabimikan/core';

export function getReplyLine({ replyJa, replyKana, replyZh }: Turn): JapaneseLine {
  return { ja: replyJa, kana: replyKana, zh: replyZh };
}

/** Returns the 1-based numbers of the tasks that `turns[turnIndex]` was the first to meet. */
export function getNewTaskNumbers(
  tasks: readonly Task[],
  turns: readonly Turn[],
  turnIndex: number,
): number[] {
  const metBefore = getTasksMet(turns.slice(0, turnIndex));
  const metAfter = getTasksMet(turns.slice(0, turnIndex + 1));
  return tasks.flatMap(({ id }, index) =>
    metAfter.includes(id) && !metBefore.includes(id) ? [index + 1] : [],
  );
}
