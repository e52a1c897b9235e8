export default `
  ALTER TABLE variants ADD COLUMN description TEXT;
  ALTER TABLE variants ADD COLUMN authorNotes TEXT;
  ALTER TABLE variants ADD COLUMN prepMinutes INTEGER;
  ALTER TABLE variants ADD COLUMN cookMinutes INTEGER;
  ALTER TABLE variants ADD COLUMN totalMinutes INTEGER;
  ALTER TABLE variants ADD COLUMN yieldText TEXT;
  ALTER TABLE variants ADD COLUMN sourceName TEXT;
  ALTER TABLE variants ADD COLUMN labelChecks TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE variants ADD COLUMN safetyNotes TEXT NOT NULL DEFAULT '[]';

  -- Lists every column but label, so that a variant can be renamed.
  DROP TRIGGER rejectVariantUpdate;
  CREATE TRIGGER rejectVariantUpdate BEFORE UPDATE OF
    id, recipeId, parentVariantId, createdAt, changeSummary, shapedBy, labelChecks, safetyNotes,
    title, kind, servings, register, effort, sourceUrl, drinkSpec, techniqueSummary, substitutionLadder,
    description, authorNotes, prepMinutes, cookMinutes, totalMinutes, yieldText, sourceName
  ON variants
  BEGIN
    SELECT RAISE(ABORT, 'variants are immutable');
  END;

  ALTER TABLE recipes ADD COLUMN isFavorite INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE recipes ADD COLUMN rating INTEGER CHECK (rating BETWEEN 1 AND 5);
  ALTER TABLE recipes ADD COLUMN originalText TEXT;

  CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE collectionRecipes (
    collectionId TEXT NOT NULL REFERENCES collections ON DELETE CASCADE,
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    PRIMARY KEY (collectionId, recipeId)
  );
  CREATE INDEX collectionRecipesByRecipe ON collectionRecipes (recipeId);
`
