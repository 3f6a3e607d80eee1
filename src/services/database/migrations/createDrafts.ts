export const createDrafts = {
  name: 'create_drafts',
  statements: [
    `CREATE TABLE drafts (
       id TEXT PRIMARY KEY,
       json TEXT NOT NULL
     )`,
  ],
};
