import {randomUUID} from 'node:crypto';
import {
  addTrackPoints,
  createTrack,
  toTrackPoint,
  updateTrack,
} from '../../src/services/api/tracks';
import type {LocationFix} from '../../src/types/location';
import {toLatLng} from '../../src/utils/map/mercator';
import {
  measureBearing,
  measureDistance,
} from '../../src/utils/tracking/haversine';
import {applyFixes, startRecording} from '../../src/utils/tracking/recording';
import {generateWalk} from '../location/walks';
import type {TestUser} from '../testing/seeding';
import {convertToPosition} from './coordinates';
import type {Demo} from './demo';
import {locateGridNode} from './fieldOutlines';

const DAY_MS = 24 * 60 * 60 * 1000;

interface TrackPlan {
  name: string;
  daysAgo: number;
  speedMPerSec: number;
  /** Grid nodes of the farm's layout, as "column,row" pairs. */
  path: string;
}

const TRACK_PLANS: TrackPlan[] = [
  {
    name: 'Slug check, Long Meadow',
    daysAgo: 1,
    speedMPerSec: 1.1,
    path: '9,6 9.3,6.3 10.7,7 9.3,7.7 10.7,8.4 9.3,9.1 10.7,9.8 11,10',
  },
  {
    name: 'Hedge survey, south side',
    daysAgo: 3,
    speedMPerSec: 1.4,
    path: '7,6 7,5 7,4 7,3 8,3 9,3 10,3 10,2 11,2 12,2 13,2 14,2 14,3 14,4 14,5 14,6 13,6 12,6 11,6',
  },
  {
    name: 'Spraying Great Ground',
    daysAgo: 8,
    speedMPerSec: 3.2,
    path: '0.3,7.2 0.3,10.8 1,10.8 1,7.2 1.7,7.2 1.7,10.8 2.4,10.8 2.4,7.2 3.1,7.2 3.1,10.8 3.8,10.8 3.8,7.2',
  },
];

function generateFixes(plan: TrackPlan, startedAt: number): LocationFix[] {
  const waypoints = plan.path.split(' ').map(pair => {
    const [column = 0, row = 0] = pair.split(',').map(Number);
    return toLatLng(convertToPosition(locateGridNode([column, row])));
  });
  const fixes: LocationFix[] = [];
  waypoints.slice(1).forEach((to, index) => {
    const from = waypoints[index]!;
    fixes.push(
      ...generateWalk({
        from,
        distanceM: measureDistance(from, to),
        bearing: measureBearing(from, to),
        speedMPerSec: plan.speedMPerSec,
        startedAt: startedAt + fixes.length * 1000,
      }),
    );
  });
  return fixes;
}

async function seedTrack({api}: TestUser, plan: TrackPlan): Promise<void> {
  const id = randomUUID();
  const startedAt = new Date(Date.now() - plan.daysAgo * DAY_MS);
  startedAt.setHours(7 + plan.daysAgo, 7 * plan.daysAgo, 0, 0);
  const fixes = generateFixes(plan, startedAt.getTime());
  const {points} = applyFixes(startRecording(startedAt.getTime()), fixes);
  await createTrack(api, {
    id,
    name: plan.name,
    startedAt: startedAt.toISOString(),
  });
  await addTrackPoints(api, id, points.map(toTrackPoint));
  await updateTrack(api, id, {
    state: 'saved',
    endedAt: new Date(fixes.at(-1)!.timestamp).toISOString(),
    durationSec: fixes.length - 1,
  });
}

export async function seedTracks({owner}: Demo): Promise<void> {
  await Promise.all(TRACK_PLANS.map(plan => seedTrack(owner, plan)));
}
