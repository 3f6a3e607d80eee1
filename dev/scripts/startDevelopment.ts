/** `npm run dev [-- --reset]`; `--server-only` leaves out Metro and the preview. */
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

function printAddresses(hasBundlers: boolean): void {
  const lanAddress = findLanAddress();
  const bundlerLines = [
    `Preview   http://localhost:${PREVIEW_PORT}/?apiPort=${API_PORT}`,
    `Phone     http://${lanAddress}:${METRO_PORT} (open in a development build)`,
  ];
  const lines = [
    ...(hasBundlers ? bundlerLines : []),
    `API       ${API_URL}/docs (http://${lanAddress}:${API_PORT} on the network)`,
    `Accounts  ${ACCOUNT_NAMES.map(getDemoEmail).join(', ')}`,
    `Password  ${DEMO_PASSWORD}`,
  ];
  console.log(`\nHedgerow is running. Ctrl-C stops it.\n${lines.join('\n')}\n`);
}

async function startDevelopment(): Promise<void> {
  const {values: options} = parseArgs({
    options: {reset: {type: 'boolean'}, 'server-only': {type: 'boolean'}},
  });
  requireServerPackages();
  const server = superviseProcess(
    startServerProcess(options.reset ? ['--reset'] : [], {
      env: {
        API_HOST: settings.API_HOST,
        API_PUBLIC_HOST: settings.API_PUBLIC_HOST || findLanAddress(),
      },
    }),
  );
  if (!(await waitForUrl(`${API_URL}/health`, server))) {
    return;
  }
  await seedDemo({httpDefaults: {baseURL: API_URL}});
  if (!options['server-only']) {
    await Promise.all([
      startBundler(METRO_PORT, ['--dev-client']),
      startBundler(PREVIEW_PORT, ['dev/preview', '--web']),
    ]);
  }
  if (!isStopping) {
    printAddresses(!options['server-only']);
  }
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));
startDevelopment().catch(error => {
  console.error(error);
  stopAll(1);
});
