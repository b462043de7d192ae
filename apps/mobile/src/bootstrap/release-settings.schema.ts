import { z } from 'zod';

/** The environment variables of a production build. None is secret, and none has a default. */
export const releaseSettingsSchema = z.object({
  APP_BUNDLE_ID: z.string().regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'Expected a reverse-DNS id'),
  APP_FIREBASE_API_KEY: z.string().min(1),
  APP_FIREBASE_APP_ID: z.string().min(1),
  APP_FIREBASE_PROJECT_ID: z.string().min(1),
  APP_OPERATOR_NAME: z.string().min(1),
  APP_SUPPORT_EMAIL: z.email(),
  APP_AI_PROVIDER_NAME: z.string().min(1),
});
