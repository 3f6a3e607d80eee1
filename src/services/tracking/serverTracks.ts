import {createStore} from 'zustand';
import type {Route} from '../../utils/tracking/route';
import type {Track} from '../api/tracks';
import type {SqlDatabase, SqlExecutor} from '../device/types/storage';

function upsertTrack(executor: SqlExecutor, track: Track): Promise<void> {
  return executor.executeStatement(
    `INSERT INTO server_tracks (id, json) VALUES (?, ?)
     ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
    [track.id, JSON.stringify(track)],
  );
}

/** The offline copy of the server's track list, with the route of each track recorded or opened here. */
export class ServerTrackCache {
  readonly store = createStore<{tracks: Track[]}>(() => ({tracks: []}));

  constructor(private readonly database: SqlDatabase) {}

  getTrack(trackId: string): Track | undefined {
    return this.store.getState().tracks.find(({id}) => id === trackId);
  }

  async loadTracks(): Promise<void> {
    const rows = await this.database.queryRows<{json: string}>(
      'SELECT json FROM server_tracks',
    );
    this.store.setState({tracks: rows.map(({json}) => JSON.parse(json))});
  }

  async saveTrack(track: Track): Promise<void> {
    await upsertTrack(this.database, track);
    await this.loadTracks();
  }

  async replaceTracks(tracks: Track[]): Promise<void> {
    const changedTracks = tracks.filter(
      track =>
        JSON.stringify(track) !== JSON.stringify(this.getTrack(track.id)),
    );
    await this.database.runTransaction(async transaction => {
      await transaction.executeStatement(
        'DELETE FROM server_tracks WHERE id NOT IN (SELECT value FROM json_each(?))',
        [JSON.stringify(tracks.map(({id}) => id))],
      );
      for (const track of changedTracks) {
        await upsertTrack(transaction, track);
      }
    });
    await this.loadTracks();
  }

  async removeTrack(trackId: string): Promise<void> {
    await this.database.executeStatement(
      'DELETE FROM server_tracks WHERE id = ?',
      [trackId],
    );
    await this.loadTracks();
  }

  saveRoute({id, pointCount}: Track, route: Route): Promise<void> {
    return this.database.executeStatement(
      'UPDATE server_tracks SET route_json = ?, route_point_count = ? WHERE id = ?',
      [JSON.stringify(route), pointCount, id],
    );
  }

  /** Resolves to null when no route is stored, or the track has gained points since. */
  async readRoute({id, pointCount}: Track): Promise<Route | null> {
    const [row] = await this.database.queryRows<{json: string}>(
      'SELECT route_json AS json FROM server_tracks WHERE id = ? AND route_point_count = ?',
      [id, pointCount],
    );
    return row ? JSON.parse(row.json) : null;
  }
}
