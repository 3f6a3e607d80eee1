import {existsSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PYTHON_PATH = path.join(
  PROJECT_DIRECTORY,
  'server/.venv/bin/python',
);

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

const DEFAULT_SETTINGS = {
  DATABASE_URL: 'mysql+pymysql://root@127.0.0.1:3306/hedgerow',
  REDIS_URL: 'redis://127.0.0.1:6379/0',
  API_HOST: '0.0.0.0',
  API_PUBLIC_HOST: '',
  API_PORT: '8000',
  METRO_PORT: '8081',
  PREVIEW_PORT: '8082',
  CHROMIUM_PATH: '',
};

const envFilePath = path.join(PROJECT_DIRECTORY, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

/** The environment, then `.env`, then the development defaults. */
export const settings = {...DEFAULT_SETTINGS, ...process.env};

/** Makes Expo's commands work without an account, a network or a terminal. */
export const EXPO_BATCH_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Exits with the install command when the server's packages are missing. */
export function requireServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error('server/.venv is missing. Run: poetry -C server install');
    process.exit(1);
  }
}
