export const createTracks = {
  name: 'create_tracks',
  statements: [
    `CREATE TABLE local_tracks (
       id TEXT PRIMARY KEY,
       name TEXT NOT NULL,
       initial_name TEXT NOT NULL,
       recording_json TEXT NOT NULL,
       uploaded_count INTEGER NOT NULL DEFAULT 0,
       is_deleted INTEGER NOT NULL DEFAULT 0
     )`,
    `CREATE TABLE local_track_points (
       track_id TEXT NOT NULL
         REFERENCES local_tracks (id) ON UPDATE CASCADE ON DELETE CASCADE,
       seq INTEGER NOT NULL,
       segment_index INTEGER NOT NULL,
       lat REAL NOT NULL,
       lng REAL NOT NULL,
       accuracy_m REAL NOT NULL,
       timestamp INTEGER NOT NULL,
       PRIMARY KEY (track_id, seq)
     ) WITHOUT ROWID`,
    `CREATE TABLE server_tracks (
       id TEXT PRIMARY KEY,
       json TEXT NOT NULL,
       route_json TEXT,
       route_point_count INTEGER
     )`,
  ],
};
