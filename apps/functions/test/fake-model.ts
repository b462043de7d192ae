import { ModelError, type Model, type TurnContext } from '../src/model/model';
import type { ModelOutput } from '../src/model/model-output.schema';

/** A fault, or the fields in which a valid reply differs from `VALID_OUTPUT`. */
export type FakeResponse = 'timeout' | 'malformed' | 'refusal' | Partial<ModelOutput>;

export interface FakeModel extends Model {
  /** The context of every call so far. */
  calls: TurnContext[];
}

export const VALID_OUTPUT: ModelOutput = {
  tasksMet: [],
  replyJa: 'はい、少々お待ちください。',
  replyZh: '好的，请稍等。',
  replyKana: 'はい、 しょうしょう おまち ください。',
  inputLanguage: 'japanese',
  transliteratedInput: null,
  quality: 10,
  correction: null,
  hint: null,
};

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The model call was aborted')));
  });
}

/** Answers each call with the next of `responses`, and repeats the last one after that. */
export function createFakeModel(responses: readonly FakeResponse[] = []): FakeModel {
  const calls: TurnContext[] = [];
  return {
    calls,
    async complete(context, { signal, onOutput }) {
      const response = responses[calls.length] ?? responses.at(-1) ?? {};
      calls.push(context);
      if (response === 'timeout') return waitForAbort(signal);
      if (response === 'refusal') throw new ModelError('model-refusal', 'The model refused');

      const output =
        response === 'malformed'
          ? '{"tasksMet":[],"rep'
          : JSON.stringify({ ...VALID_OUTPUT, ...response });
      for (let length = 1; length <= output.length; length += 1) onOutput(output.slice(0, length));
      return { output, usage: null };
    },
  };
}
