import {randomUUID} from 'node:crypto';
import {
  addTrackPoints,
  createTrack,
  fetchTrackPoints,
  fetchTracks,
  toTrackPoint,
  updateTrack,
} from '../../src/services/api/tracks';
import type {SimulatedLocation} from '../location/SimulatedLocation';
import {generateWalk} from '../location/walks';
import type {TestUser} from './seeding';

/** Returns the API points of a straight walk, 10 m and one second apart. */
export function buildTrackPoints(distanceM: number) {
  const startedAt = Date.parse('2026-05-04T08:00:00Z');
  return generateWalk({distanceM, speedMPerSec: 10, startedAt}).map(
    (fix, seq) => toTrackPoint({...fix, seq, segmentIndex: 0}),
  );
}

/** Stores a track on the server, as another phone would have. */
export async function createServerTrack(
  {api}: TestUser,
  {name = 'Dyke walk', distanceM = 300, state = 'saved' as const} = {},
) {
  const id = randomUUID();
  const points = buildTrackPoints(distanceM);
  await createTrack(api, {id, name, startedAt: points[0]!.t});
  await addTrackPoints(api, id, points);
  return updateTrack(api, id, {state, durationSec: points.length - 1});
}

/** Returns the user's tracks on the server, each with its first page of points. */
export async function readServerTracks({api}: TestUser) {
  const {items} = await fetchTracks(api, null);
  return Promise.all(
    items.map(async track => ({
      ...track,
      points: (await fetchTrackPoints(api, track.id, null)).items,
    })),
  );
}

/** Delivers a walk north in steps of 10 m. It starts now, or after the previous walk's last fix. */
export function emitWalk(location: SimulatedLocation, distanceM: number) {
  const startedAt = Math.max(Date.now(), location.lastFixAt + 1000);
  const from = location.position ?? undefined;
  return location.emitFixes(
    generateWalk({distanceM, speedMPerSec: 10, from, startedAt}),
  );
}
