export default `
  -- The photo at position 0 is the cover, which recipes.photoId mirrors for lists.
  CREATE TABLE recipePhotos (
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    photoId TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (recipeId, photoId)
  ) WITHOUT ROWID;
  CREATE INDEX recipePhotosByPhoto ON recipePhotos (photoId);

  INSERT INTO recipePhotos (recipeId, photoId, position) SELECT id, photoId, 0 FROM recipes WHERE photoId IS NOT NULL;
  DROP INDEX recipesByPhoto;

  -- Removed photos that may have a copy which this install has not heard of, as after a restore.
  CREATE TABLE photoDeletions (photoId TEXT PRIMARY KEY) WITHOUT ROWID;
`
