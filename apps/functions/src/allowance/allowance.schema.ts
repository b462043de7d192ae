import { z } from 'zod';

const freeStartSchema = z.object({
  sessionId: z.string(),
  localDate: z.string(),
  startedAtMs: z.number(),
});

const allowanceSchema = z.object({
  freeStarts: z.array(freeStartSchema),
  refundedSessionIds: z.array(z.string()),
});

export const allowanceFieldSchema = z.object({ allowance: allowanceSchema.optional() });

export const rateLimitFieldSchema = z.object({ modelCallTimesMs: z.array(z.number()).optional() });

export type FreeStart = z.infer<typeof freeStartSchema>;
export type Allowance = z.infer<typeof allowanceSchema>;
