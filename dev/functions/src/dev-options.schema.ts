import { z } from 'zod';

const devOptionsSchema = z.object({
  clockOffsetMs: z.number().default(0),
  /** Starts the function's worker and its Firestore connection, and runs no handler. */
  isWarmUp: z.boolean().default(false),
  modelFault: z.enum(['none', 'timeout', 'malformed', 'refusal']).default('none'),
});

/** The dev app adds `devOptions` to the data of every callable request. */
const requestBodySchema = z.object({ data: z.object({ devOptions: devOptionsSchema }) });

export type DevOptions = z.infer<typeof devOptionsSchema>;

export function parseDevOptions(requestBody: unknown): DevOptions {
  return (
    requestBodySchema.safeParse(requestBody).data?.data.devOptions ?? devOptionsSchema.parse({})
  );
}
