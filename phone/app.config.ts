// Expo compiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';
import { z } from 'zod';
import { createAppConfig } from './config/create-app-config';
import { parseSettings, readRuntimeSettings, requiredSettingSchema } from './src/platform/settings';

const buildSettingsSchema = z.object({
  GLAZEDAY_IOS_BUNDLE_ID: requiredSettingSchema,
  GLAZEDAY_ANDROID_PACKAGE: requiredSettingSchema,
  GLAZEDAY_APPLE_TEAM_ID: z.string().optional(),
});

const buildSettings = parseSettings(buildSettingsSchema, process.env);

// An invalid runtime setting must fail the build rather than the installed app.
readRuntimeSettings();

export default createAppConfig({
  name: 'Glazeday',
  scheme: 'glazeday',
  iosBundleId: buildSettings.GLAZEDAY_IOS_BUNDLE_ID,
  androidPackage: buildSettings.GLAZEDAY_ANDROID_PACKAGE,
  appleTeamId: buildSettings.GLAZEDAY_APPLE_TEAM_ID,
  phoneDirectory: '.',
});
