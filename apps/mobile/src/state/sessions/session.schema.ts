import { japaneseLineSchema, practiceResultSchema, turnSchema } from '@tabimikan/core';
import { z } from 'zod';

const sessionFieldsSchema = z.object({
  id: z.string(),
  subSceneId: z.string(),
  /** Copied from the sub-scene, so that the session outlives a content update. */
  titleZh: z.string(),
  taskCount: z.int().min(1),
  startedAt: z.iso.datetime(),
  /** The local date whose allowance the session used; null for a subscriber's session. */
  allowanceDate: z.iso.date().nullable(),
  openingMessage: japaneseLineSchema,
  turns: z.array(turnSchema),
  /** The learner's line that has no reply yet. It is not a counted turn. */
  pendingText: z.string().nullable(),
  consecutiveFailureCount: z.int().min(0),
  hintedTaskIds: z.array(z.string()),
});

const activeSessionSchema = sessionFieldsSchema.extend({ state: z.literal('active') });

const endedSessionSchema = sessionFieldsSchema.extend({
  state: z.literal('ended'),
  endedAt: z.iso.datetime(),
  result: practiceResultSchema,
  previousBestScore: z.int().nullable(),
});

const abortedSessionSchema = sessionFieldsSchema.extend({
  state: z.literal('aborted'),
  endedAt: z.iso.datetime(),
  isRefunded: z.boolean(),
});

export const closedSessionSchema = z.discriminatedUnion('state', [
  endedSessionSchema,
  abortedSessionSchema,
]);

export const sessionSchema = z.discriminatedUnion('state', [
  activeSessionSchema,
  closedSessionSchema,
]);

export type ActiveSession = z.infer<typeof activeSessionSchema>;
export type EndedSession = z.infer<typeof endedSessionSchema>;
export type ClosedSession = z.infer<typeof closedSessionSchema>;
export type Session = z.infer<typeof sessionSchema>;
