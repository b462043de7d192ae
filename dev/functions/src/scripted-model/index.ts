import type { Model } from '@tabimikan/functions/src/model/model';
import { buildScriptedOutput } from './script.rules';

const CHUNK_LENGTH = 8;

/** A stand-in that plays any sub-scene from its content, and streams like a real model. */
export function createScriptedModel({ chunkDelayMs = 0 } = {}): Model {
  return {
    async complete(context, { onOutput }) {
      const output = JSON.stringify(buildScriptedOutput(context));
      for (let offset = 0; offset < output.length; offset += CHUNK_LENGTH) {
        if (chunkDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, chunkDelayMs));
        onOutput(output.slice(0, offset + CHUNK_LENGTH));
      }
      return { output, usage: null };
    },
  };
}
