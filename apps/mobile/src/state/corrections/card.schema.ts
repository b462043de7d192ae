import { japaneseLineSchema } from '@tabimikan/core';
import { State } from 'ts-fsrs';
import { z } from 'zod';

const cardContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('correction'),
    /** The meaning of the line that the learner was answering. */
    contextZh: z.string(),
    original: z.string(),
    transliteratedOriginal: z.string().nullable(),
    better: z.string(),
    betterKana: z.string().nullable(),
    noteZh: z.string(),
  }),
  z.object({
    kind: z.literal('hint'),
    /** Null for the hint that followed Chinese input. */
    taskPromptZh: z.string().nullable(),
    hint: japaneseLineSchema,
  }),
]);

/** The `Card` of ts-fsrs, with its dates as ISO strings. */
const scheduleSchema = z.object({
  due: z.iso.datetime(),
  last_review: z.iso.datetime(),
  stability: z.number().positive(),
  difficulty: z.number().min(1),
  elapsed_days: z.number(),
  scheduled_days: z.number(),
  learning_steps: z.number(),
  reps: z.int(),
  lapses: z.int(),
  state: z.enum(State),
});

export const cardSchema = z.object({
  /** Unique within the sub-scene. */
  id: z.string(),
  subSceneId: z.string(),
  /** Copied from the session, so that the card outlives a content update. */
  titleZh: z.string(),
  addedAt: z.iso.datetime(),
  /** A local date. */
  dueDate: z.iso.date(),
  /** Null until the first review. */
  schedule: scheduleSchema.nullable(),
  content: cardContentSchema,
});

export const cardEntrySchema = cardSchema.omit({ schedule: true, content: true });

/** Its size depends on the number of sub-scenes and due dates, not on the number of cards. */
export const summarySchema = z.object({
  /** The sub-scenes that have cards. `addedAt` is that of the newest card; newest first. */
  groups: z.array(cardSchema.pick({ subSceneId: true, titleZh: true, addedAt: true })),
  totalCount: z.int(),
  /** Card counts by month and then due date, so that counting skips the months that have passed. */
  dueCountsByMonth: z.record(z.string(), z.record(z.string(), z.number())),
});

export type CardContent = z.infer<typeof cardContentSchema>;
export type ReviewCard = z.infer<typeof cardSchema>;
export type CardEntry = z.infer<typeof cardEntrySchema>;
export type CardKey = Pick<ReviewCard, 'subSceneId' | 'id'>;
export type Summary = z.infer<typeof summarySchema>;
