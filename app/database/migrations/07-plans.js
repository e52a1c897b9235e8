export default `
  CREATE TABLE planEntries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE,
    recipeId TEXT REFERENCES recipes ON DELETE CASCADE,
    servings INTEGER CHECK (servings BETWEEN 1 AND 100),
    suggestionTitle TEXT,
    -- The draft that was written for suggestionTitle. It may since have been discarded.
    draftId TEXT,
    CHECK ((recipeId IS NULL) = (servings IS NULL) AND (recipeId IS NULL) != (suggestionTitle IS NULL))
  );
  CREATE INDEX planEntriesByRecipe ON planEntries (recipeId);
  CREATE INDEX planEntriesByDraft ON planEntries (draftId);

  -- A saved draft becomes the variant with the same id, so this links the slot within the save's transaction.
  CREATE TRIGGER linkPlanEntry AFTER INSERT ON variants
  BEGIN
    UPDATE planEntries SET recipeId = NEW.recipeId, servings = NEW.servings, suggestionTitle = NULL, draftId = NULL
    WHERE draftId = NEW.id;
  END;

  -- One row per ingredient line or typed item, as written. Scaling and merging happen at display time.
  CREATE TABLE shoppingLines (
    id TEXT PRIMARY KEY,
    recipeId TEXT REFERENCES recipes ON DELETE CASCADE,
    -- Not a foreign key: a change to the plan leaves the list alone until a week is added again.
    planEntryId TEXT,
    text TEXT NOT NULL,
    servings INTEGER NOT NULL CHECK (servings BETWEEN 1 AND 100),
    baseServings INTEGER NOT NULL CHECK (baseServings BETWEEN 1 AND 100),
    isChecked INTEGER NOT NULL CHECK (isChecked IN (0, 1))
  );
  CREATE INDEX shoppingLinesByRecipe ON shoppingLines (recipeId);
`
