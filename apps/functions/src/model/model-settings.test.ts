import { describe, expect, it } from 'vitest';
import { parseModelSettings } from './model-settings';

const REQUIRED_SETTINGS = {
  MODEL_API_KEY: 'test-key',
  MODEL_BASE_URL: 'http://127.0.0.1/v1',
  MODEL_NAME: 'test-model',
};

describe('parseModelSettings', () => {
  it('uses the defaults for empty optional settings', () => {
    const environment = { ...REQUIRED_SETTINGS, MODEL_OUTPUT_MODE: '', MODEL_EXTRA_PARAMETERS: '' };
    expect(parseModelSettings(environment)).toMatchObject({
      outputMode: 'json_schema',
      extraParameters: {},
    });
  });

  it.each([
    ['MODEL_API_KEY', undefined],
    ['MODEL_BASE_URL', undefined],
    ['MODEL_BASE_URL', 'not a URL'],
    ['MODEL_NAME', ''],
    ['MODEL_OUTPUT_MODE', 'text'],
    ['MODEL_EXTRA_PARAMETERS', '{'],
    ['MODEL_EXTRA_PARAMETERS', '[]'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseModelSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
  });
});
