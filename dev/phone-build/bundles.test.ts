import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../scripts/environment';
import {runExpo} from './runExpo';

const EXPORT_TIMEOUT_MS = 600_000;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hedgerow-export-'));

function listBundledModules(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter(name => name.endsWith('.map'))
    .map(name => readFileSync(path.join(directory, name), 'utf8'))
    .flatMap(json => JSON.parse(json).sources);
}

beforeAll(() => {
  const options = ['--source-maps', '--no-bytecode', '--no-minify'];
  runExpo(
    [
      'export',
      ...options,
      '--max-workers=1',
      `--output-dir=${outputDirectory}`,
    ],
    PROJECT_DIRECTORY,
  );
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, {recursive: true}));

test.each(['ios', 'android'])(
  'the %s bundle holds the app and no development module',
  platform => {
    const modules = listBundledModules(platform);

    expect(modules).toContain('/App.tsx');
    expect(
      modules.filter(name =>
        /^\/(dev|e2e|bench)\/|node_modules\/(sql\.js|leaflet|hono)\//.test(
          name,
        ),
      ),
    ).toEqual([]);
  },
);
