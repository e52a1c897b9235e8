export default `
  CREATE TABLE pendingImports (
    id TEXT PRIMARY KEY,
    input TEXT NOT NULL,
    fallbackText TEXT,
    sharedTitle TEXT,
    createdAt TEXT NOT NULL
  );
`
