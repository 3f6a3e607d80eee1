export const createTiles = {
  name: 'create_tiles',
  statements: [
    // is_saved marks the tiles of "Save offline", which are never evicted.
    `CREATE TABLE tiles (
       path TEXT PRIMARY KEY,
       layer_id TEXT NOT NULL,
       size_bytes INTEGER NOT NULL,
       is_saved INTEGER NOT NULL DEFAULT 0,
       downloaded_at INTEGER NOT NULL,
       used_at INTEGER NOT NULL
     )`,
  ],
};
