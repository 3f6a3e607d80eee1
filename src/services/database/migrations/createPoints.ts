export const createPoints = {
  name: 'create_points',
  statements: [
    `CREATE TABLE owners (
       id TEXT PRIMARY KEY,
       json TEXT NOT NULL
     )`,
    // is_stale marks the points that a pending reset has not yet sent again.
    `CREATE TABLE points (
       id TEXT PRIMARY KEY,
       owner_id TEXT NOT NULL,
       is_stale INTEGER NOT NULL DEFAULT 0,
       json TEXT NOT NULL
     )`,
    'CREATE INDEX points_by_owner ON points (owner_id, is_stale)',
  ],
};
