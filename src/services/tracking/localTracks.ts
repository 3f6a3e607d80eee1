import {createStore} from 'zustand';
import type {RecordedPoint, Recording} from '../../utils/tracking/recording';
import {extendRoute, type Route} from '../../utils/tracking/route';
import type {SqlDatabase, SqlExecutor, SqlValue} from '../device/types/storage';

const ROUTE_PAGE_SIZE = 2000;

/** A track recorded on this phone. It stays here until the server holds all of it. */
export interface LocalTrack {
  id: string;
  name: string;
  /** The name in the create request, which each retry must repeat. */
  initialName: string;
  recording: Recording;
  /** The server has acknowledged each point with a smaller seq. */
  uploadedCount: number;
  /** Deleted by the user; the row remains until the server has deleted its part. */
  isDeleted: boolean;
}

type LocalTrackRow = Omit<LocalTrack, 'recording' | 'isDeleted'> & {
  recordingJson: string;
  isDeleted: number;
};

/** Returns the one track that is recording or paused. */
export function findActiveTrack(tracks: LocalTrack[]): LocalTrack | null {
  return (
    tracks.find(
      ({isDeleted, recording}) => !isDeleted && recording.state !== 'saved',
    ) ?? null
  );
}

async function readTracks(executor: SqlExecutor): Promise<LocalTrack[]> {
  const rows = await executor.queryRows<LocalTrackRow>(
    `SELECT id, name, initial_name AS initialName, recording_json AS recordingJson,
            uploaded_count AS uploadedCount, is_deleted AS isDeleted
     FROM local_tracks`,
  );
  return rows.map(({recordingJson, isDeleted, ...row}) => ({
    ...row,
    recording: JSON.parse(recordingJson),
    isDeleted: isDeleted === 1,
  }));
}

/** Stores local tracks in SQLite. `store` mirrors the table after each write. */
export class LocalTrackRepository {
  readonly store = createStore<{tracks: LocalTrack[]}>(() => ({tracks: []}));

  constructor(private readonly database: SqlDatabase) {}

  getTrack(trackId: string): LocalTrack | undefined {
    return this.store.getState().tracks.find(({id}) => id === trackId);
  }

  getActiveTrack(): LocalTrack | null {
    return findActiveTrack(this.store.getState().tracks);
  }

  async loadTracks(): Promise<void> {
    this.store.setState({tracks: await readTracks(this.database)});
  }

  insertTrack(id: string, name: string, recording: Recording): Promise<void> {
    return this.executeWrite(
      'INSERT INTO local_tracks (id, name, initial_name, recording_json) VALUES (?, ?, ?, ?)',
      [id, name, name, JSON.stringify(recording)],
    );
  }

  /** Stores what `update` returns for the active track in one transaction. Resolves to the new points. */
  async updateActiveTrack(
    update: (recording: Recording) => {
      recording: Recording;
      points?: RecordedPoint[];
      name?: string;
    },
  ): Promise<RecordedPoint[]> {
    const newPoints = await this.database.runTransaction(async transaction => {
      const track = findActiveTrack(await readTracks(transaction));
      if (!track) {
        return [];
      }
      const {recording, points = [], name} = update(track.recording);
      await transaction.executeStatement(
        'UPDATE local_tracks SET recording_json = ?, name = ? WHERE id = ?',
        [JSON.stringify(recording), name ?? track.name, track.id],
      );
      for (const point of points) {
        const {seq, segmentIndex, lat, lng, accuracyM, timestamp} = point;
        await transaction.executeStatement(
          `INSERT INTO local_track_points
             (track_id, seq, segment_index, lat, lng, accuracy_m, timestamp)
           VALUES (?, ?, ?, ?, ?, ?, ?)`,
          [track.id, seq, segmentIndex, lat, lng, accuracyM, timestamp],
        );
      }
      return points;
    });
    await this.loadTracks();
    return newPoints;
  }

  readPoints(trackId: string, firstSeq: number, limit: number) {
    return this.database.queryRows<RecordedPoint>(
      `SELECT seq, segment_index AS segmentIndex, lat, lng, accuracy_m AS accuracyM, timestamp
       FROM local_track_points WHERE track_id = ? AND seq >= ? ORDER BY seq LIMIT ?`,
      [trackId, firstSeq, limit],
    );
  }

  async readRoute({id, recording}: LocalTrack): Promise<Route> {
    let route: Route = [];
    for (let seq = 0; seq < recording.pointCount; seq += ROUTE_PAGE_SIZE) {
      const points = await this.readPoints(id, seq, ROUTE_PAGE_SIZE);
      route = extendRoute(route, points);
    }
    return route;
  }

  renameTrack(trackId: string, name: string): Promise<void> {
    return this.executeWrite('UPDATE local_tracks SET name = ? WHERE id = ?', [
      name,
      trackId,
    ]);
  }

  setUploadedCount(trackId: string, uploadedCount: number): Promise<void> {
    return this.executeWrite(
      'UPDATE local_tracks SET uploaded_count = ? WHERE id = ?',
      [uploadedCount, trackId],
    );
  }

  replaceId(trackId: string, newId: string): Promise<void> {
    return this.executeWrite('UPDATE local_tracks SET id = ? WHERE id = ?', [
      newId,
      trackId,
    ]);
  }

  markDeleted(trackId: string): Promise<void> {
    return this.executeWrite(
      'UPDATE local_tracks SET is_deleted = 1 WHERE id = ?',
      [trackId],
    );
  }

  /** Removes the track and its points, unless the user renamed or deleted it after it was read. */
  removeIfUnchanged({id, name, isDeleted}: LocalTrack): Promise<void> {
    return this.executeWrite(
      'DELETE FROM local_tracks WHERE id = ? AND name = ? AND is_deleted = ?',
      [id, name, Number(isDeleted)],
    );
  }

  private async executeWrite(sql: string, parameters: SqlValue[]) {
    await this.database.executeStatement(sql, parameters);
    await this.loadTracks();
  }
}
