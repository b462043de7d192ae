import { z } from 'zod';

export const MAX_LEARNER_TURNS = 12;
export const MAX_QUALITY = 10;
export const INPUT_LANGUAGES = ['japanese', 'romaji', 'chinese', 'other'] as const;

/** `kana` is null when the model's reading did not align with `ja`. */
export const japaneseLineSchema = z.object({
  ja: z.string(),
  kana: z.string().nullable(),
  zh: z.string(),
});

const turnCorrectionSchema = z.object({
  better: z.string(),
  betterKana: z.string().nullable(),
  noteZh: z.string(),
});

/** One learner line and the reply to it. `tasksMet` and `learnerTurns` are cumulative. */
export const turnSchema = z.object({
  text: z.string(),
  learnerTurns: z.int().min(1),
  isFinished: z.boolean(),
  tasksMet: z.array(z.string()),
  replyJa: z.string(),
  replyZh: z.string(),
  replyKana: z.string().nullable(),
  inputLanguage: z.enum(INPUT_LANGUAGES),
  transliteratedInput: z.string().nullable(),
  quality: z.number().min(0).max(MAX_QUALITY),
  correction: turnCorrectionSchema.nullable(),
  hint: japaneseLineSchema.nullable(),
});

/** The reply text so far. Each chunk replaces the previous one. */
export const replyChunkSchema = z.object({ replyJa: z.string(), replyZh: z.string() });

const correctionSchema = turnCorrectionSchema.extend({
  original: z.string(),
  /** `original` written as Japanese, when the learner typed romaji. */
  transliteratedOriginal: z.string().nullable(),
});

export const practiceResultSchema = z.object({
  /** Null when the session has no learner turn. */
  score: z.int().min(0).max(100).nullable(),
  quality: z.number(),
  tasksMet: z.array(z.string()),
  corrections: z.array(correctionSchema),
});

export type InputLanguage = (typeof INPUT_LANGUAGES)[number];
export type JapaneseLine = z.infer<typeof japaneseLineSchema>;
export type Turn = z.infer<typeof turnSchema>;
export type ReplyChunk = z.infer<typeof replyChunkSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type PracticeResult = z.infer<typeof practiceResultSchema>;
