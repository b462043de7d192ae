import { MASCOT_STAGES } from '@tabimikan/core';
import { z } from 'zod';

const subSceneProgressSchema = z.object({
  previewed: z.boolean(),
  practiceCount: z.int().min(0),
  bestScore: z.int().nullable(),
  lastPlayedAt: z.iso.datetime().nullable(),
});

/** One record, because MMKV has no transactions and an award must be applied exactly once. */
export const progressSchema = z.object({
  points: z.int().min(0),
  eggFound: z.boolean(),
  /** The highest stage whose growth animation the learner has seen. */
  celebratedStage: z.literal(MASCOT_STAGES),
  scoreSum: z.int().min(0),
  lastSubSceneId: z.string().nullable(),
  lastAppliedSessionId: z.string().nullable(),
  progressBySubSceneId: z.record(z.string(), subSceneProgressSchema),
});

export type SubSceneProgress = z.infer<typeof subSceneProgressSchema>;
export type Progress = z.infer<typeof progressSchema>;
