export const MASCOT_STAGES = [0, 1, 2, 3, 4] as const;
export type MascotStage = (typeof MASCOT_STAGES)[number];

export const MIN_POINTS_BY_STAGE: Record<MascotStage, number> = {
  0: 0,
  1: 30,
  2: 90,
  3: 180,
  4: 300,
};

export const PREVIEW_POINTS = 5;
export const EASTER_EGG_POINTS = 10;
const PRACTICE_BASE_POINTS = 10;

export function getStage(points: number): MascotStage {
  return MASCOT_STAGES.filter((stage) => points >= MIN_POINTS_BY_STAGE[stage]).at(-1) ?? 0;
}

export function getNextStage(stage: MascotStage): MascotStage | null {
  return MASCOT_STAGES[stage + 1] ?? null;
}

/** `score` is null for a session with no learner turn, which earns nothing. */
export function getPracticePoints(score: number | null): number {
  return score === null ? 0 : PRACTICE_BASE_POINTS + Math.floor(score / 10);
}
