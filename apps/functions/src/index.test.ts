import { describe, expect, it, vi } from 'vitest';
import { createTurnContext } from '../test/turn-context';
import { createFunctions } from './create-functions';
import * as functions from './index';

vi.mock('./create-functions', { spy: true });

describe('the production entry', () => {
  it('gives the model key to sendTurn only', () => {
    const names = Object.entries(functions)
      .filter(([, { __endpoint }]) => JSON.stringify(__endpoint).includes('MODEL_API_KEY'))
      .map(([name]) => name);
    expect(names).toEqual(['sendTurn']);
  });

  it('fails a model call with the name of a missing setting', async () => {
    vi.stubEnv('MODEL_API_KEY', '');
    const model = vi.mocked(createFunctions).mock.calls[0]?.[0].model;
    const options = { signal: new AbortController().signal, onOutput: vi.fn() };
    await expect(model?.complete(createTurnContext(), options)).rejects.toThrow('MODEL_API_KEY');
  });
});
