import { z } from 'zod';

const jsonObjectSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Expected a JSON object');
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.unknown()));

const modelSettingsSchema = z
  .object({
    MODEL_API_KEY: z.string(),
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
    MODEL_NAME: z.string(),
    MODEL_OUTPUT_MODE: z.enum(['json_schema', 'json_object']).default('json_schema'),
    MODEL_EXTRA_PARAMETERS: jsonObjectSchema.default({}),
  })
  .transform((settings) => ({
    apiKey: settings.MODEL_API_KEY,
    baseUrl: settings.MODEL_BASE_URL,
    modelName: settings.MODEL_NAME,
    outputMode: settings.MODEL_OUTPUT_MODE,
    extraParameters: settings.MODEL_EXTRA_PARAMETERS,
  }));

export type ModelSettings = z.infer<typeof modelSettingsSchema>;

/** Throws an error that names each missing or invalid setting. An empty value is missing. */
export function parseModelSettings(environment: Record<string, string | undefined>): ModelSettings {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = modelSettingsSchema.safeParse(Object.fromEntries(entries));
  if (error) throw new Error(`Missing or invalid model settings:\n${z.prettifyError(error)}`);
  return data;
}
