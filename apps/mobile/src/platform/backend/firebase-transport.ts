import { CallableError, errorDetailsSchema } from '@tabimikan/core';
import {
  FunctionsError,
  httpsCallable,
  type Functions,
  type HttpsCallableStreamResult,
} from 'firebase/functions';
import { CALL_TIMEOUT_MS, type CallableTransport } from './backend.client';

async function forwardChunks(
  { stream }: HttpsCallableStreamResult,
  onChunk: (chunk: unknown) => void,
): Promise<void> {
  for await (const chunk of stream) onChunk(chunk);
}

function toCallableError(error: unknown): unknown {
  if (!(error instanceof FunctionsError)) return error;
  const details = errorDetailsSchema.safeParse(error.details);
  return details.success ? new CallableError(details.data.reason, error.message) : error;
}

export function createFirebaseTransport(functions: Functions): CallableTransport {
  return async ({ name, data, signal, onChunk }) => {
    const callable = httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS });
    try {
      if (onChunk === null) return (await callable(data)).data;
      const response = await callable.stream(data, { signal });
      // A failure rejects both promises, so both are awaited.
      const [output] = await Promise.all([response.data, forwardChunks(response, onChunk)]);
      return output;
    } catch (error) {
      throw toCallableError(error);
    }
  };
}
