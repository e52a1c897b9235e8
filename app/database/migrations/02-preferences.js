export default `
  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  CREATE TABLE preferences (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('like', 'dislike', 'allergy', 'diet')),
    subject TEXT NOT NULL,
    confidence REAL NOT NULL CHECK (confidence BETWEEN 0 AND 1),
    source TEXT NOT NULL CHECK (source IN ('learned', 'stated')),
    active INTEGER NOT NULL DEFAULT 1,
    member TEXT,
    endsOn TEXT,
    createdAt TEXT NOT NULL,
    CONSTRAINT rulesAreNeverLearned CHECK (kind IN ('like', 'dislike') OR (source = 'stated' AND confidence = 1))
  );
`
