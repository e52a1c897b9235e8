export default `
  CREATE INDEX recipesByPhoto ON recipes (photoId, deletedAt) WHERE photoId IS NOT NULL;

  -- The copies on the server. A recipe's photo without a row awaits upload, and a row without a recipe awaits deletion.
  CREATE TABLE photoUploads (
    accountId TEXT NOT NULL,
    photoId TEXT NOT NULL,
    -- Null for a file that cannot be uploaded.
    mediaId TEXT,
    PRIMARY KEY (accountId, photoId)
  ) WITHOUT ROWID;

  -- The images of imported pages that await download.
  CREATE TABLE photoDownloads (
    recipeId TEXT PRIMARY KEY REFERENCES recipes ON DELETE CASCADE,
    imageUrl TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );
`
