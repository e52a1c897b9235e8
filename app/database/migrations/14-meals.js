export default `
  CREATE TABLE meals (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('breakfast', 'lunch', 'dinner')),
    -- A local time, HH:MM.
    serveTime TEXT,
    note TEXT NOT NULL DEFAULT '',
    -- A JSON array. The id of a person who was since removed is ignored on reading.
    guestIds TEXT NOT NULL DEFAULT '[]',
    UNIQUE (date, kind)
  );

  -- A saved recipe with servings, a title, or the leftovers of the dish sourceDishId.
  CREATE TABLE dishes (
    id TEXT PRIMARY KEY,
    mealId TEXT NOT NULL REFERENCES meals ON DELETE CASCADE,
    position INTEGER NOT NULL,
    isMain INTEGER NOT NULL CHECK (isMain IN (0, 1)),
    recipeId TEXT REFERENCES recipes ON DELETE CASCADE,
    servings REAL CHECK (servings > 0),
    title TEXT,
    -- The draft that was written for title. It may since have been discarded.
    draftId TEXT,
    sourceDishId TEXT REFERENCES dishes ON DELETE CASCADE,
    CHECK ((recipeId IS NULL) = (servings IS NULL)),
    CHECK ((recipeId IS NOT NULL) + (title IS NOT NULL) + (sourceDishId IS NOT NULL) = 1)
  );
  CREATE INDEX dishesByMeal ON dishes (mealId);
  CREATE INDEX dishesByRecipe ON dishes (recipeId);
  CREATE INDEX dishesByDraft ON dishes (draftId);
  CREATE INDEX dishesBySource ON dishes (sourceDishId);

  INSERT INTO meals (id, date, kind) SELECT id, date, 'dinner' FROM planEntries ORDER BY rowid;
  INSERT INTO dishes (id, mealId, position, isMain, recipeId, servings, title, draftId)
    SELECT id || '/dish', id, 0, 1, recipeId, servings, suggestionTitle, draftId FROM planEntries ORDER BY rowid;

  -- What the shopping list is derived from. The id is that of a meal, or of the recipe recipeId. It is no foreign key,
  -- so that a meal is on the list again when its removal is undone.
  CREATE TABLE shoppingSources (
    id TEXT PRIMARY KEY,
    recipeId TEXT REFERENCES recipes ON DELETE CASCADE,
    servings REAL CHECK (servings > 0),
    isActive INTEGER NOT NULL DEFAULT 1 CHECK (isActive IN (0, 1)),
    CHECK ((recipeId IS NULL) = (servings IS NULL))
  );
  CREATE INDEX shoppingSourcesByRecipe ON shoppingSources (recipeId);

  -- The ingredient line text, times factor, was bought for a source. A purchase outlives its source.
  CREATE TABLE purchases (
    id TEXT PRIMARY KEY,
    -- Shared by the rows that one action stored.
    batchId TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    text TEXT NOT NULL,
    factor REAL NOT NULL CHECK (factor > 0),
    status TEXT NOT NULL CHECK (status IN ('checked', 'cleared', 'removed')),
    -- Null if unknown.
    date TEXT
  );

  CREATE TABLE typedItems (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    isChecked INTEGER NOT NULL CHECK (isChecked IN (0, 1))
  );

  -- The id is a product key. Null keeps the default.
  CREATE TABLE productEdits (
    id TEXT PRIMARY KEY,
    name TEXT,
    aisleId TEXT,
    stock TEXT CHECK (stock IN ('staple', 'bought')),
    amountText TEXT,
    -- Identifies the derived amount that amountText replaces.
    amountKey TEXT
  );

  -- Empty until the default aisles are edited.
  CREATE TABLE aisles (id TEXT PRIMARY KEY, name TEXT NOT NULL, position INTEGER NOT NULL);

  INSERT OR IGNORE INTO shoppingSources (id, recipeId, servings)
    SELECT coalesce(planEntryId, recipeId), iif(planEntryId IS NULL, recipeId, NULL),
      iif(planEntryId IS NULL, servings, NULL)
    FROM shoppingLines WHERE recipeId IS NOT NULL ORDER BY rowid;
  INSERT INTO purchases (id, batchId, sourceId, text, factor, status)
    SELECT id, 'version1', coalesce(planEntryId, recipeId), text, 1.0 * servings / baseServings, 'checked'
    FROM shoppingLines WHERE recipeId IS NOT NULL AND isChecked ORDER BY rowid;
  -- Version 1.0 deleted a cleared line, so an ingredient without a line becomes a cleared purchase. A line may be part
  -- of its ingredient's text. A source is skipped if one of its lines matches no ingredient, as after an edit.
  WITH sourceIngredients AS (
    SELECT sourceId, factor, partId || '/' || ingredients.position AS ingredientId, ingredients.text
    FROM (
      SELECT coalesce(planEntryId, recipeId) AS sourceId, recipeId, 1.0 * servings / baseServings AS factor
      FROM shoppingLines GROUP BY sourceId
    ) AS sources
    CROSS JOIN recipes ON recipes.id = sources.recipeId
    CROSS JOIN parts ON variantId = currentVariantId
    CROSS JOIN ingredients ON partId = parts.id
    -- Excludes headings.
    WHERE ingredients.text NOT LIKE '#%' AND ingredients.text NOT LIKE '%:'
  ), matches AS (
    SELECT shoppingLines.id AS lineId, sourceId, ingredientId FROM shoppingLines JOIN sourceIngredients
      ON sourceId = coalesce(planEntryId, recipeId) AND instr(sourceIngredients.text, shoppingLines.text)
  )
  INSERT INTO purchases (id, batchId, sourceId, text, factor, status)
    SELECT sourceId || '/' || ingredientId, 'version1-cleared', sourceId, text, factor, 'cleared' FROM sourceIngredients
    WHERE (sourceId, ingredientId) NOT IN (SELECT sourceId, ingredientId FROM matches)
      AND NOT EXISTS (
        SELECT 1 FROM shoppingLines
        WHERE coalesce(planEntryId, recipeId) = sourceId AND id NOT IN (SELECT lineId FROM matches)
      );

  INSERT INTO typedItems (id, text, isChecked)
    SELECT id, text, isChecked FROM shoppingLines WHERE recipeId IS NULL ORDER BY rowid;

  DROP TABLE shoppingLines;
  DROP TABLE planEntries;
`
