import { isJapaneseReply, type ReplyChunk } from '@tabimikan/core';
import { parse as parsePartialJson } from 'partial-json';
import { z } from 'zod';
import { ModelError } from './model';
import { modelOutputSchema, type ModelOutput } from './model-output.schema';

const partialReplySchema = z.object({
  replyJa: z.string().min(1),
  replyZh: z.string().default(''),
});

function parseJson(output: string): unknown {
  try {
    return JSON.parse(output);
  } catch {
    // The SyntaxError quotes `output`, which can quote the learner.
    throw new ModelError('model-malformed', 'Model output is not valid JSON');
  }
}

/** Throws `model-malformed` unless `output` is complete, matches the schema and has a reply. */
export function parseModelOutput(output: string): ModelOutput {
  const { data, error } = modelOutputSchema.safeParse(parseJson(output));
  if (error) {
    const paths = error.issues.map(({ path }) => path.join('.')).join(', ');
    throw new ModelError('model-malformed', `Model output violates the schema at: ${paths}`);
  }
  if (!isJapaneseReply(data.replyJa)) {
    throw new ModelError('model-malformed', 'replyJa is empty or is not Japanese');
  }
  if (data.replyZh.trim() === '') throw new ModelError('model-malformed', 'replyZh is empty');
  return data;
}

/** Returns the reply text in `partialOutput`, or null when it has none yet. */
export function parseReplyChunk(partialOutput: string): ReplyChunk | null {
  try {
    return partialReplySchema.parse(parsePartialJson(partialOutput));
  } catch {
    return null;
  }
}
