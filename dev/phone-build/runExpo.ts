import {execFileSync} from 'node:child_process';
import {EXPO_BATCH_SETTINGS, EXPO_CLI_PATH} from '../scripts/environment';

export const PRODUCTION_SETTINGS = {
  APP_VARIANT: 'production',
  API_URL: 'https://api.farm.example',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
};

/** Runs an Expo command for the production variant, and throws when it fails. */
export function runExpo(args: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      ...EXPO_BATCH_SETTINGS,
      ...PRODUCTION_SETTINGS,
      NODE_ENV: 'production',
    },
  });
}
