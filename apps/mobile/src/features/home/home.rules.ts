import { getNextStage, getStage, MIN_POINTS_BY_STAGE, type MascotStage } from '@tabimikan/core';

const MORNING_START_HOUR = 5;
const DAYTIME_START_HOUR = 11;
const EVENING_START_HOUR = 18;

export type DayPeriod = 'morning' | 'daytime' | 'evening';

export interface StageGoal {
  nextStage: MascotStage;
  remainingPoints: number;
  /** The completed part of the current stage, from 0 to 1. */
  fraction: number;
}

export function getDayPeriod(now: Date): DayPeriod {
  const hour = now.getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < DAYTIME_START_HOUR ? 'morning' : 'daytime';
}

/** Returns null at the last stage. */
export function getStageGoal(points: number): StageGoal | null {
  const stage = getStage(points);
  const nextStage = getNextStage(stage);
  if (nextStage === null) return null;
  const startPoints = MIN_POINTS_BY_STAGE[stage];
  const endPoints = MIN_POINTS_BY_STAGE[nextStage];
  return {
    nextStage,
    remainingPoints: endPoints - points,
    fraction: (points - startPoints) / (endPoints - startPoints),
  };
}
