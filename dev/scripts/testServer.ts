import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {mkdirSync, openSync, readFileSync, rmSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {PROJECT_DIRECTORY, settings} from './environment';
import {startServerProcess, stopProcess, waitForUrl} from './processes';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Returns DATABASE_URL with a database name that is unique to `purpose` and to this checkout. */
export function buildTestDatabaseUrl(purpose: string): URL {
  const hash = createHash('sha256').update(PROJECT_DIRECTORY).digest('hex');
  const url = new URL(settings.DATABASE_URL);
  url.pathname += `_${purpose}_${hash.slice(0, 6)}`;
  return url;
}

/** Starts the real API and worker on a free port and an empty database. They log to .data/`purpose`/server.log. */
export async function startTestServer(purpose: string) {
  const dataDirectory = path.join(PROJECT_DIRECTORY, '.data', purpose);
  rmSync(dataDirectory, {recursive: true, force: true});
  mkdirSync(dataDirectory, {recursive: true});
  const logPath = path.join(dataDirectory, 'server.log');
  const logFile = openSync(logPath, 'a');

  const databaseUrl = buildTestDatabaseUrl(purpose);
  const port = await findFreePort();
  const child = startServerProcess(['--reset'], {
    stdio: ['ignore', logFile, logFile],
    env: {
      API_HOST: '127.0.0.1',
      API_PUBLIC_HOST: '127.0.0.1',
      API_PORT: String(port),
      DATABASE_URL: databaseUrl.href,
      REDIS_KEY_PREFIX: `${databaseUrl.pathname.slice(1)}:`,
      MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
      PLACE_LIMIT: '500',
      BCRYPT_ROUNDS: '4',
      RATE_LIMIT_MULTIPLIER: '10000',
    },
  });
  process.on('exit', () => child.kill('SIGTERM'));

  const apiUrl = `http://127.0.0.1:${port}`;
  if (!(await waitForUrl(`${apiUrl}/health`, child))) {
    throw new Error(`The server exited.\n${readFileSync(logPath, 'utf8')}`);
  }
  return {apiUrl, stop: () => stopProcess(child)};
}
