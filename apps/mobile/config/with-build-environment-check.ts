import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import * as v from 'valibot';
import { parseVariables, publicVariablesSchema } from '../src/platform/public-environment';

const adMobAppIdSchema = v.pipe(v.string(), v.regex(/^ca-app-pub-\d+~\d+$/));

const buildVariablesSchema = v.object({
  // Valid both as an iOS bundle identifier and as an Android package name.
  APP_ID: v.pipe(v.string(), v.regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i)),
  ADMOB_IOS_APP_ID: adMobAppIdSchema,
  ADMOB_ANDROID_APP_ID: adMobAppIdSchema,
  ...publicVariablesSchema.entries,
});

/**
 * Fails a native build with the name of each missing or malformed variable. Mods run only when a
 * native project is generated, so `expo export` needs no variables.
 */
export const withBuildEnvironmentCheck: ConfigPlugin = (config) =>
  withAndroidManifest(withInfoPlist(config, checkEnvironment), checkEnvironment);

function checkEnvironment<Config>(config: Config): Config {
  parseVariables(buildVariablesSchema, process.env);
  return config;
}
