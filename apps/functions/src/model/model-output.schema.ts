import { INPUT_LANGUAGES, MAX_QUALITY } from '@tabimikan/core';
import { z } from 'zod';

/**
 * The model writes the fields in this order. `tasksMet` is first so that the reply follows from
 * it, and the reply is next so that it streams early.
 */
export const modelOutputSchema = z.object({
  tasksMet: z.array(z.string()),
  replyJa: z.string(),
  replyZh: z.string(),
  replyKana: z.string(),
  inputLanguage: z.enum(INPUT_LANGUAGES),
  transliteratedInput: z.string().nullable(),
  quality: z.number().min(0).max(MAX_QUALITY),
  correction: z
    .object({ better: z.string(), betterKana: z.string(), noteZh: z.string() })
    .nullable(),
  hint: z.object({ ja: z.string(), kana: z.string(), zh: z.string() }).nullable(),
});

export type ModelOutput = z.infer<typeof modelOutputSchema>;
