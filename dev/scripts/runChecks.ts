/** `npm test [-- STEP...]` runs the named steps, or all, one per core at a time. */
import {concurrently} from 'concurrently';
import {availableParallelism} from 'node:os';
import {requireServerPackages, settings} from './environment';
import {buildTestDatabaseUrl} from './testServer';

const JEST = 'jest --ci --runInBand';

/** Longest first, so that the cores finish together. */
const STEPS: Record<string, string> = {
  ios: `${JEST} --selectProjects ios`,
  browser: 'playwright test --project=browser',
  server: 'cd server && .venv/bin/pytest -q',
  android: `${JEST} --selectProjects android`,
  'phone-build': `${JEST} --selectProjects phone-build`,
  lint: [
    'server/.venv/bin/ruff check',
    'server/.venv/bin/ruff format --check',
    'prettier --check --cache .',
    'eslint --cache --max-warnings=0 .',
  ].join(' && '),
  types: 'tsc --noEmit && cd server && .venv/bin/mypy',
  contract: `${JEST} --selectProjects contract && tsx dev/scripts/runRealContract.ts`,
  generated: 'sh dev/scripts/checkGeneratedFiles.sh',
};

const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find(name => !(name in STEPS));
if (unknownName) {
  const expected = Object.keys(STEPS).join(', ');
  console.error(`Unknown step=${unknownName}; expected one of ${expected}.`);
  process.exit(2);
}
requireServerPackages();

const env = {
  TEST_DATABASE_URL: buildTestDatabaseUrl('test').href,
  TEST_REDIS_URL: settings.REDIS_URL,
};
const commands = Object.entries(STEPS)
  .filter(([name]) => !requestedNames.length || requestedNames.includes(name))
  .map(([name, command]) => ({name, command, env}));

concurrently(commands, {
  maxProcesses: availableParallelism(),
  group: true,
  timings: true,
}).result.catch(() => {
  process.exitCode = 1;
});
