import { CallableError, errorDetailsSchema } from '@tabimikan/core';
import {
  FunctionsError,
  httpsCallable,
  type Functions,
  type HttpsCallableStreamResult,
} from 'firebase/functions';
import { CALL_TIMEOUT_MS, type CallableTransport } from './backend.client';

/** Always rejects. The SDK leaves the result pending when a stream closes without one. */
async function forwardChunks(
  { stream }: HttpsCallableStreamResult,
  onChunk: (chunk: unknown) => void,
): Promise<never> {
  for await (const chunk of stream) onChunk(chunk);
  throw new Error('The stream closed without a result');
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
      return await Promise.race([response.data, forwardChunks(response, onChunk)]);
    } catch (error) {
      throw toCallableError(error);
    }
  };
}
