/**
 * `npm run dev [-- --reset]`. `--server-only` leaves out Metro and the preview;
 * `--fake` runs the preview against the fake backend.
 */
import type {ChildProcess} from 'node:child_process';
import {networkInterfaces} from 'node:os';
import {parseArgs} from 'node:util';
import {ACCOUNT_NAMES, DEMO_PASSWORD, getDemoEmail} from '../demo/accounts';
import {seedDemo} from '../demo/seedDemo';
import {
  EXPO_BATCH_SETTINGS,
  EXPO_CLI_PATH,
  requireServerPackages,
  settings,
} from './environment';
import {
  startProcess,
  startServerProcess,
  stopProcess,
  waitForUrl,
} from './processes';

const {API_PORT, METRO_PORT, PREVIEW_PORT} = settings;
const API_URL = `http://127.0.0.1:${API_PORT}`;
const PUBLIC_HOST = settings.API_PUBLIC_HOST || findLanAddress();

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (!isStopping) {
    isStopping = true;
    await Promise.all(children.map(stopProcess));
    process.exit(exitCode);
  }
}

/** Makes the exit of `child` stop every other process. */
function superviseProcess(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', exitCode => stopAll(exitCode ?? 1));
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find(item => item?.family === 'IPv4' && !item.internal);
  return lan?.address ?? 'localhost';
}

async function startBundler(port: string, args: string[]): Promise<void> {
  const bundler = superviseProcess(
    startProcess(
      process.execPath,
      [EXPO_CLI_PATH, 'start', ...args, `--port=${port}`],
      {env: {...EXPO_BATCH_SETTINGS, BROWSER: 'none'}},
    ),
  );
  await waitForUrl(`http://localhost:${port}/status`, bundler);
}

function startBackend({fake = false, reset = false}): ChildProcess {
  if (fake) {
    return startProcess(process.execPath, [
      '--import=tsx',
      'dev/fake-backend/serve.ts',
    ]);
  }
  requireServerPackages();
  return startServerProcess(reset ? ['--reset'] : [], {
    env: {API_PUBLIC_HOST: PUBLIC_HOST},
  });
}

async function startPreview(): Promise<string> {
  await startBundler(PREVIEW_PORT, ['dev/preview', '--web']);
  return `Preview   http://localhost:${PREVIEW_PORT}/?apiPort=${API_PORT}`;
}

async function startMetro(): Promise<string> {
  await startBundler(METRO_PORT, ['--dev-client']);
  return `Phone     http://${PUBLIC_HOST}:${METRO_PORT} (open it in a development build)`;
}

function printAddresses(bundlerLines: string[]): void {
  const lines = [
    'Hedgerow is running. Ctrl-C stops it.',
    ...bundlerLines,
    `API       ${API_URL}`,
    ...['drone', 'soil'].map(
      name =>
        `Layer     http://${PUBLIC_HOST}:${API_PORT}/dev/tiles/${name}/{z}/{x}/{y}.png`,
    ),
    `Accounts  ${ACCOUNT_NAMES.map(getDemoEmail).join(', ')}`,
    `Password  ${DEMO_PASSWORD}`,
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function startDevelopment(): Promise<void> {
  const flag = {type: 'boolean'} as const;
  const {values: options} = parseArgs({
    options: {reset: flag, fake: flag, 'server-only': flag},
  });
  console.log(
    'Starting the API. The first start also loads the place names and the demo farm.',
  );
  const backend = superviseProcess(startBackend(options));
  if (!(await waitForUrl(`${API_URL}/health`, backend))) {
    return;
  }
  await seedDemo({httpDefaults: {baseURL: API_URL}});

  const bundlers = options.fake ? [startPreview] : [startPreview, startMetro];
  const bundlerLines = options['server-only']
    ? []
    : await Promise.all(bundlers.map(start => start()));
  if (!isStopping) {
    printAddresses(bundlerLines);
  }
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));
startDevelopment().catch(error => {
  console.error(error);
  stopAll(1);
});
