import {randomUUID} from 'node:crypto';
import {
  addTrackPoints,
  createTrack,
  deleteTrack,
  fetchTrackPoints,
  fetchTracks,
  getTrackGpxUrl,
  updateTrack,
} from '../../../src/services/api/tracks';
import {createUser} from '../../testing/seeding';
import {buildTrackPoints, createServerTrack} from '../../testing/tracks';
import {server} from './server';

let owner;

beforeAll(async () => {
  owner = await createUser(server, 'Oak Farm');
});

function buildTrack() {
  return {id: randomUUID(), name: 'Dyke', startedAt: '2026-05-04T08:00:00Z'};
}

test('repeated and out-of-order batches store each point once', async () => {
  const {id} = await createTrack(owner.api, buildTrack());
  const points = buildTrackPoints(50).map(point => ({
    ...point,
    segmentIndex: point.seq < 3 ? 0 : 1,
  }));

  await addTrackPoints(owner.api, id, points.slice(2));
  const track = await addTrackPoints(owner.api, id, points.slice(0, 4));

  const {items} = await fetchTrackPoints(owner.api, id, null);
  expect(track).toMatchObject({pointCount: 6, distanceM: expect.closeTo(40)});
  expect(items.map(({seq, lat}) => [seq, lat])).toEqual(
    points.map(({seq, lat}) => [seq, lat]),
  );
});

test('a batch of 1,001 points is refused', async () => {
  const {id} = await createTrack(owner.api, buildTrack());

  await expect(
    addTrackPoints(owner.api, id, buildTrackPoints(10_000)),
  ).rejects.toMatchObject({status: 422, code: 'validation_failed'});
});

test('a create can be repeated until the track is deleted', async () => {
  const body = buildTrack();
  const track = await createTrack(owner.api, body);

  expect(await createTrack(owner.api, body)).toEqual(track);
  await deleteTrack(owner.api, track.id);
  await expect(createTrack(owner.api, body)).rejects.toMatchObject({
    code: 'id_conflict',
  });
});

test('a saved track cannot record again', async () => {
  const {id} = await createServerTrack(owner);

  await expect(
    updateTrack(owner.api, id, {state: 'recording'}),
  ).rejects.toMatchObject({status: 422});
});

test('another user sees no track', async () => {
  const {id} = await createServerTrack(owner);
  const {api} = await createUser(server, 'North Crew');

  expect((await fetchTracks(api, null)).items).toEqual([]);
  await expect(fetchTrackPoints(api, id, null)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the GPX file has the name and every point', async () => {
  const {id} = await createServerTrack(owner, {name: 'Dyke', distanceM: 20});

  const gpx = await owner.api({url: getTrackGpxUrl(id), responseType: 'text'});

  expect(gpx).toContain('<name>Dyke</name>');
  expect(gpx.match(/<trkpt /g)).toHaveLength(3);
});
