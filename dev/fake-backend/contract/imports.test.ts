import {setTimeout as sleep} from 'node:timers/promises';
import {
  commitImport,
  fetchImport,
  undoImport,
} from '../../../src/services/api/imports';
import {buildFarmGeoJson} from '../../testing/importFiles';
import {createUser} from '../../testing/seeding';
import {server} from './server';

const POLL_INTERVAL_MS = 100;
const TEST_TIMEOUT_MS = 60_000;

async function waitForJob(user, {id}) {
  let detail = await fetchImport(user.api, id);
  while (detail.status === 'processing') {
    await sleep(POLL_INTERVAL_MS);
    detail = await fetchImport(user.api, id);
  }
  return detail;
}

test(
  'an import is previewed, committed and undone',
  async () => {
    const user = await createUser(server, 'Oak Farm');
    const data = new FormData();
    data.append('file', new Blob([buildFarmGeoJson()]), 'farm.geojson');

    const preview = await waitForJob(
      user,
      await user.api({method: 'POST', url: '/imports', data}),
    );
    const committed = await waitForJob(
      user,
      await commitImport(user.api, preview.id, {}),
    );

    expect(preview).toMatchObject({
      status: 'ready',
      areaCount: 2,
      spotCount: 1,
      bbox: [5, 52, 5.005, 52.002],
      nameColumn: 'name',
      skippedFeatures: [
        {number: 4, name: 'Ditch', reason: 'line', detail: null},
      ],
    });
    expect(committed).toMatchObject({status: 'committed', pointCount: 3});
    expect(await undoImport(user.api, preview.id)).toEqual({
      deletedCount: 3,
      keptCount: 0,
      keptNames: [],
    });
  },
  TEST_TIMEOUT_MS,
);
