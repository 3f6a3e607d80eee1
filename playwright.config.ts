import {defineConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {settings} from './dev/scripts/environment';

/** The headless shell comes first: a full browser builds a window for every context. */
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = settings.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH.');
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    // Without a GPU, software compositing is cheaper than an emulated one.
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'browser', testIgnore: 'screenshots/**'},
    {name: 'demo', testMatch: 'demo.setup.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      dependencies: ['demo'],
      timeout: 240_000,
      use: {deviceScaleFactor: 2},
    },
  ],
});
