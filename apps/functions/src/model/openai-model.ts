import OpenAI, { APIError } from 'openai';
import { z } from 'zod';
import { ModelError, type Completion, type Model, type TokenUsage } from './model';
import { modelOutputSchema } from './model-output.schema';
import type { ModelSettings } from './model-settings';
import { buildPrompt } from './role-play-prompt';

const RESPONSE_FORMATS = {
  json_schema: {
    type: 'json_schema',
    json_schema: { name: 'turn', strict: true, schema: z.toJSONSchema(modelOutputSchema) },
  },
  json_object: { type: 'json_object' },
} as const;

const usageSchema = z
  .object({
    prompt_tokens: z.number(),
    completion_tokens: z.number(),
    prompt_tokens_details: z.object({ cached_tokens: z.number().nullish() }).nullish(),
  })
  .transform((usage): TokenUsage => ({
    inputTokenCount: usage.prompt_tokens,
    cachedInputTokenCount: usage.prompt_tokens_details?.cached_tokens ?? 0,
    outputTokenCount: usage.completion_tokens,
  }));

const choiceSchema = z.object({
  delta: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
  finish_reason: z.string().nullish(),
});

/** Compatible endpoints omit fields that the SDK's types declare as required. */
const chunkSchema = z.object({
  choices: z.array(choiceSchema).nullish(),
  usage: usageSchema.nullable().catch(null),
});

async function readCompletion(
  stream: AsyncIterable<unknown>,
  onOutput: (partialOutput: string) => void,
): Promise<Completion> {
  let output = '';
  let usage: TokenUsage | null = null;
  for await (const event of stream) {
    const chunk = chunkSchema.parse(event);
    usage = chunk.usage ?? usage;
    const choice = chunk.choices?.[0];
    if (choice === undefined) continue;
    if (choice.finish_reason === 'content_filter' || choice.delta?.refusal) {
      throw new ModelError('model-refusal', 'The model refused to reply');
    }
    if (choice.finish_reason === 'length') {
      throw new ModelError('model-malformed', 'Model output was truncated at the token limit');
    }
    if (choice.delta?.content) {
      output += choice.delta.content;
      onOutput(output);
    }
  }
  return { output, usage };
}

/** Omits the provider's message, which can quote the learner's text or the API key. */
function toModelError(error: unknown): ModelError {
  if (error instanceof ModelError) return error;
  if (error instanceof APIError && error.status !== undefined) {
    return new ModelError('model-unavailable', `The provider answered HTTP ${error.status}`, {
      isRetryable: error.status === 429 || error.status >= 500,
    });
  }
  return new ModelError('model-unavailable', 'The connection to the provider failed', {
    isRetryable: true,
  });
}

/** Streams from the Chat Completions API of any OpenAI-compatible endpoint. */
export function createOpenAiModel(settings: ModelSettings): Model {
  const client = new OpenAI({
    apiKey: settings.apiKey,
    baseURL: settings.baseUrl,
    // The SDK's retry delay ignores the abort signal, so `generateTurn` retries instead.
    maxRetries: 0,
    // The SDK logs an unparsable chunk in full.
    logLevel: 'off',
  });

  return {
    async complete(context, { signal, onOutput }) {
      try {
        const stream = await client.chat.completions.create(
          {
            ...settings.extraParameters,
            model: settings.modelName,
            messages: buildPrompt(context),
            response_format: RESPONSE_FORMATS[settings.outputMode],
            stream: true,
            stream_options: { include_usage: true },
          },
          { signal },
        );
        return await readCompletion(stream, onOutput);
      } catch (error) {
        throw toModelError(error);
      }
    },
  };
}
