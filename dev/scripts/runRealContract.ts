/** Runs the contract suite against the real server. Arguments go to Jest. */
import {startProcess, waitForExit} from './processes';
import {startTestServer} from './testServer';

async function runRealContract(): Promise<void> {
  const server = await startTestServer('contract');
  const jest = startProcess(
    'npx',
    ['jest', ...process.argv.slice(2), '-i', '--selectProjects=contract'],
    {env: {CONTRACT_API_URL: server.apiUrl}},
  );
  process.exitCode = await waitForExit(jest);
  await server.stop();
}

runRealContract();
