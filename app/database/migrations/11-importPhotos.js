export default `
  ALTER TABLE pendingImports ADD COLUMN photoIds TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE pendingImports ADD COLUMN fallbackUrl TEXT;
`
