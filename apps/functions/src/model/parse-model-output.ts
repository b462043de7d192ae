import { isJapaneseReply, type ReplyChunk } from '@tabimikan/core';
import { parse as parsePartialJson } from 'partial-json';
import { z } from 'zod';
import { ModelError } from './model';
import { modelOutputSchema, type ModelOutput } from './model-output.schema';

const partialReplySchema = z.object({
  replyJa: z.string().refine(isJapaneseReply),
  replyZh: z.string().default(''),
});

const { shape } = modelOutputSchema;

/** In `json_object` mode a model may omit these fields, and the reply is still usable. */
const receivedOutputSchema = modelOutputSchema.extend({
  replyKana: shape.replyKana.default(''),
  transliteratedInput: shape.transliteratedInput.default(null),
  correction: shape.correction.default(null),
  hint: shape.hint.default(null),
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
  const { data, error } = receivedOutputSchema.safeParse(parseJson(output));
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

/** Returns the reply text in `partialOutput`, or null while it is absent or is not Japanese. */
export function parseReplyChunk(partialOutput: string): ReplyChunk | null {
  try {
    return partialReplySchema.parse(parsePartialJson(partialOutput));
  } catch {
    return null;
  }
}
