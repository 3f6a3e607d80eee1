import {serve} from '@hono/node-server';
import {serveStatic} from '@hono/node-server/serve-static';
import {Hono} from 'hono';
import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync, statSync, utimesSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {promisify} from 'node:util';
import {
  EXPO_BATCH_SETTINGS,
  EXPO_CLI_PATH,
  PROJECT_DIRECTORY,
  settings,
} from '../../dev/scripts/environment';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview');
export const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
const INDEX_PATH = path.join(EXPORT_DIRECTORY, 'index.html');

function listSourcePaths(): string[] {
  const nestedPaths = ['src', 'dev'].flatMap(directory =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), {recursive: true}).map(
      name => `${directory}/${name}`,
    ),
  );
  return ['App.tsx', 'package-lock.json', ...nestedPaths]
    .filter(name => /\.(tsx?|js|json|png|css|html)$/.test(name))
    .filter(name => !/\/dist\/|\/\.expo\/|\.test\./.test(name))
    .map(name => path.join(PROJECT_DIRECTORY, name));
}

function isExportCurrent(): boolean {
  const exportedAt =
    statSync(INDEX_PATH, {throwIfNoEntry: false})?.mtimeMs ?? 0;
  return listSourcePaths().every(name => statSync(name).mtimeMs < exportedAt);
}

/** Bundles the preview, unless no source file changed since the last export. */
export async function exportPreview(): Promise<void> {
  if (isExportCurrent()) {
    return;
  }
  const startedAt = new Date();
  await promisify(execFile)(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform=web',
      '--no-minify',
      '--max-workers=2',
    ],
    {cwd: PREVIEW_DIRECTORY, env: {...settings, ...EXPO_BATCH_SETTINGS}},
  );
  // A file that was edited during the export counts as changed.
  utimesSync(INDEX_PATH, startedAt, startedAt);
}

/** Serves the export on a free port. */
export async function servePreview() {
  const app = new Hono()
    .use(serveStatic({root: EXPORT_DIRECTORY}))
    .get('/sso', serveStatic({path: INDEX_PATH}));
  const server = serve({
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  });
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {url: `http://127.0.0.1:${port}`, stop: () => server.close()};
}
