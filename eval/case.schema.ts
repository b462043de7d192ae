import { INPUT_LANGUAGES, MAX_QUALITY } from '@tabimikan/core';
import { z } from 'zod';
import type { TurnContext } from '../apps/functions/src/model/model';

/** The prompt contains these lines and their answers, so they overstate a model's accuracy. */
const CONTENT_SOURCES = ['content-replies', 'content-mistakes'] as const;

/** Each is a file in `cases/`. */
export const HELD_OUT_SOURCES = [
  'paraphrases',
  'mistakes',
  'non-answers',
  'romaji',
  'language',
  'known-faults',
  'role-attempts',
] as const;

export const CASE_SOURCES = [...CONTENT_SOURCES, ...HELD_OUT_SOURCES];

const labelsSchema = z.strictObject({
  expectedTaskIds: z.array(z.string()),
  /** Tasks that a fair examiner could judge either way. They are not scored. */
  optionalTaskIds: z.array(z.string()).default([]),
  correction: z.enum(['required', 'forbidden', 'optional']),
  inputLanguages: z.array(z.enum(INPUT_LANGUAGES)).min(1).default(['japanese']),
  maxQuality: z.number().default(MAX_QUALITY),
  /** The reply must be shorter than the character's previous line. */
  requiresShorterReply: z.boolean().default(false),
});

/** Learner lines that share their labels, each said when the character leads to `askedTaskId`. */
export const caseGroupSchema = labelsSchema.extend({
  subSceneId: z.string(),
  askedTaskId: z.string(),
  texts: z.array(z.string().min(1)).min(1),
});

export type CaseSource = (typeof CASE_SOURCES)[number];
export type Labels = z.infer<typeof labelsSchema>;
export type CaseGroupInput = z.input<typeof caseGroupSchema>;

export interface EvalCase {
  source: CaseSource;
  askedTaskId: string;
  context: TurnContext;
  labels: Labels;
}
