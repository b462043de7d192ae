import { practiceResultSchema, turnSchema } from '@tabimikan/core';
import { z } from 'zod';
import { DAY_MS } from '../clock';

export const SESSION_TTL_MS = 7 * DAY_MS;

export const sessionSchema = z.object({
  subSceneId: z.string(),
  variationEn: z.string().nullable(),
  turns: z.array(turnSchema),
  /** Sends that called the model and produced no turn. */
  failedSendCount: z.int(),
  /** Null until `endPractice`. */
  result: practiceResultSchema.nullable(),
  expiresAt: z.date(),
});

export type Session = z.infer<typeof sessionSchema>;
