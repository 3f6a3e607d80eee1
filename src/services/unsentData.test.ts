import {createFakeBackend} from '../../dev/fake-backend';
import {createUser} from '../../dev/testing/seeding';
import {openTestWorkspace} from '../../dev/testing/testWorkspace';
import {emitWalk, readServerTracks} from '../../dev/testing/tracks';
import {flushUnsentData} from './unsentData';

const SIXTY_DAYS_MS = 60 * 24 * 3600 * 1000;

afterEach(() => jest.restoreAllMocks());

async function openOfflinePhone() {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const phone = await openTestWorkspace({backend, user});
  phone.device.location.permission = 'precise';
  phone.device.network.setOnline(false);
  return {user, ...phone};
}

async function saveWalk({device, workspace}) {
  await workspace.tracking.recorder.startTrack('Morning');
  await emitWalk(device.location, 100);
  await workspace.tracking.recorder.saveTrack('Row check');
}

test('a track that can be sent is sent instead of counted', async () => {
  const phone = await openOfflinePhone();
  await saveWalk(phone);
  phone.device.network.setOnline(true);

  expect(await flushUnsentData(phone.workspace)).toEqual([]);
  expect(await readServerTracks(phone.user)).toMatchObject([
    {name: 'Row check', pointCount: 11},
  ]);
});

test('a track recorded after 60 days offline is kept as unsent', async () => {
  const {restartWorkspace} = await openOfflinePhone();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + SIXTY_DAYS_MS);
  const phone = await restartWorkspace();

  await saveWalk(phone);

  expect(await flushUnsentData(phone.workspace)).toEqual([
    {noun: 'track', count: 1},
  ]);
});
