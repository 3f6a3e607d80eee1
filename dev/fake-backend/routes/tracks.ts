import type {Context, Hono} from 'hono';
import {
  MAX_BATCH_POINT_COUNT,
  type Track,
  type TrackPoint,
} from '../../../src/services/api/tracks';
import type {Schemas} from '../../../src/types/api';
import {measureDistance} from '../../../src/utils/tracking/haversine';
import {MAX_TRACK_NAME_LENGTH} from '../../../src/utils/tracking/recording';
import {createValidationError, requireFound} from '../errors';
import {claimId} from '../idempotency';
import {selectPage} from '../pagination';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {parseText} from '../validation';

const POINT_PAGE_SIZE = 5000;

export interface TrackRecord extends Omit<Track, 'distanceM' | 'pointCount'> {
  /** Keyed by seq. */
  points: Map<number, TrackPoint>;
}

function listPoints(track: TrackRecord): TrackPoint[] {
  return [...track.points.values()].sort((a, b) => a.seq - b.seq);
}

function listSegments(track: TrackRecord): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of listPoints(track)) {
    if (segments.at(-1)?.[0]?.segmentIndex !== point.segmentIndex) {
      segments.push([]);
    }
    segments.at(-1)!.push(point);
  }
  return segments;
}

function serializeTrack(track: TrackRecord): Track {
  const {points, ...fields} = track;
  const distanceM = listSegments(track)
    .flatMap(segment =>
      segment.slice(1).map((to, index) => measureDistance(segment[index]!, to)),
    )
    .reduce((sum, stepM) => sum + stepM, 0);
  return {...fields, distanceM, pointCount: points.size};
}

function formatGpx(track: TrackRecord): string {
  const name = track.name.replace(/[<&>]/g, text => `&#${text.charCodeAt(0)};`);
  const segments = listSegments(track).map(segment => {
    const points = segment.map(
      ({lat, lng, t}) =>
        `<trkpt lat="${lat}" lon="${lng}"><time>${t}</time></trkpt>`,
    );
    return `<trkseg>${points.join('')}</trkseg>`;
  });
  return `<gpx version="1.1" creator="Hedgerow" xmlns="http://www.topografix.com/GPX/1/1"><trk><name>${name}</name>${segments.join('')}</trk></gpx>`;
}

function listOwnTracks(state: State, context: Context): TrackRecord[] {
  const callerId = getCallerId(state, context);
  return [...state.tracks.values()].filter(({ownerId}) => ownerId === callerId);
}

function requireTrack(state: State, context: Context): TrackRecord {
  const tracks = listOwnTracks(state, context);
  return requireFound(tracks.find(({id}) => id === context.req.param('id')));
}

function parseName(name: string): string {
  return parseText('name', name, 1, MAX_TRACK_NAME_LENGTH);
}

function applyUpdate(track: TrackRecord, body: Schemas['TrackUpdate']): void {
  const state = body.state ?? track.state;
  if (track.state === 'saved' && state !== 'saved') {
    throw createValidationError('state', 'A saved track cannot record again.');
  }
  if (body.endedAt && Date.parse(body.endedAt) < Date.parse(track.startedAt)) {
    throw createValidationError('endedAt', 'It cannot end before it starts.');
  }
  track.name = parseName(body.name ?? track.name);
  track.state = state;
  track.durationSec = body.durationSec ?? track.durationSec;
  track.endedAt =
    body.endedAt ??
    track.endedAt ??
    (state === 'saved' ? new Date().toISOString() : null);
}

export function addTrackRoutes(app: Hono, state: State): void {
  app.get('/tracks', context => {
    const tracks = listOwnTracks(state, context)
      .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt))
      .map(serializeTrack);
    return context.json(selectPage(context, tracks));
  });

  app.post('/tracks', async context => {
    const ownerId = getCallerId(state, context);
    const body = await context.req.json<Schemas['TrackCreate']>();
    const name = parseName(body.name);
    const track = claimId(state, state.tracks, ownerId, body) ?? {
      ...body,
      ownerId,
      name,
      state: 'recording',
      endedAt: null,
      durationSec: 0,
      points: new Map(),
    };
    state.tracks.set(track.id, track);
    return context.json(serializeTrack(track), 201);
  });

  app.get('/tracks/:id', context =>
    context.json(serializeTrack(requireTrack(state, context))),
  );

  app.patch('/tracks/:id', async context => {
    const track = requireTrack(state, context);
    applyUpdate(track, await context.req.json());
    return context.json(serializeTrack(track));
  });

  app.delete('/tracks/:id', context => {
    state.tracks.delete(requireTrack(state, context).id);
    return context.body(null, 204);
  });

  app.post('/tracks/:id/points', async context => {
    const track = requireTrack(state, context);
    const {points} = await context.req.json<Schemas['TrackPointBatch']>();
    if (points.length > MAX_BATCH_POINT_COUNT) {
      throw createValidationError('points', 'Use at most 1,000 items.');
    }
    for (const point of points) {
      track.points.set(point.seq, track.points.get(point.seq) ?? point);
    }
    return context.json(serializeTrack(track));
  });

  app.get('/tracks/:id/points', context => {
    const points = listPoints(requireTrack(state, context));
    const startIndex = Number(context.req.query('cursor') ?? 0);
    const endIndex = startIndex + POINT_PAGE_SIZE;
    return context.json({
      items: points.slice(startIndex, endIndex),
      nextCursor: endIndex < points.length ? String(endIndex) : null,
    });
  });

  app.get('/tracks/:id/gpx', context =>
    context.body(formatGpx(requireTrack(state, context)), 200, {
      'Content-Type': 'application/gpx+xml',
    }),
  );
}
