import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { withAndroidBackup } from './plugins/with-android-backup';
import { releaseSettingsSchema } from './src/bootstrap/release-settings.schema';

const namesSchema = z.object({ name: z.string(), slug: z.string() });

export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const settings = releaseSettingsSchema.safeParse(process.env);
  if (!settings.success) {
    throw new Error(
      `Invalid production settings (see apps/mobile/.env.example):\n${z.prettifyError(settings.error)}`,
    );
  }
  return withAndroidBackup({
    ...config,
    ...namesSchema.parse(config),
    ios: { ...config.ios, bundleIdentifier: settings.data.APP_BUNDLE_ID },
    android: { ...config.android, package: settings.data.APP_BUNDLE_ID },
    extra: { ...config.extra, ...settings.data },
  });
}
