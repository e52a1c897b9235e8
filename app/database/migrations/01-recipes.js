export default `
  CREATE TABLE recipes (
    id TEXT PRIMARY KEY,
    currentVariantId TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,

    -- Changed without a new variant.
    tags TEXT NOT NULL,
    tagEdits TEXT NOT NULL,
    selectedServings INTEGER,
    photoId TEXT,
    notes TEXT NOT NULL DEFAULT '',

    -- Mirrored from the current variant.
    title TEXT NOT NULL,
    kind TEXT NOT NULL,
    register TEXT,
    effort TEXT,
    baseServings INTEGER NOT NULL,
    sourceUrl TEXT,

    -- Derived from the current variant, for search and rule checks.
    lexiconVersion NOT NULL,
    titleTerms TEXT NOT NULL,
    terms TEXT NOT NULL,
    foodGroups TEXT NOT NULL,
    foodWords TEXT NOT NULL,
    foodScan TEXT NOT NULL
  );
  -- Covers a search, so that it reads the table only for the rows that match.
  CREATE INDEX recipesForLibrary
    ON recipes (deletedAt, updatedAt DESC, id, register, effort, foodGroups, titleTerms, terms);
  CREATE INDEX deletedRecipes ON recipes (id) WHERE deletedAt IS NOT NULL;
  CREATE INDEX recipesByLexiconVersion ON recipes (lexiconVersion, updatedAt DESC);

  CREATE TABLE variants (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    parentVariantId TEXT,
    createdAt TEXT NOT NULL,
    label TEXT NOT NULL,
    changeSummary TEXT NOT NULL,
    shapedBy TEXT NOT NULL,
    title TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('food', 'drink')),
    servings INTEGER NOT NULL CHECK (servings BETWEEN 1 AND 100),
    register TEXT,
    effort TEXT,
    sourceUrl TEXT,
    drinkSpec TEXT,
    techniqueSummary TEXT,
    substitutionLadder TEXT
  );
  CREATE INDEX variantsByRecipe ON variants (recipeId, createdAt);
  CREATE TRIGGER rejectVariantUpdate BEFORE UPDATE ON variants
  BEGIN
    SELECT RAISE(ABORT, 'variants are immutable');
  END;

  CREATE TABLE parts (
    id TEXT PRIMARY KEY,
    variantId TEXT NOT NULL REFERENCES variants ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    leadTimeMinutes INTEGER NOT NULL,
    UNIQUE (variantId, position)
  );

  CREATE TABLE ingredients (
    partId TEXT NOT NULL REFERENCES parts ON DELETE CASCADE,
    position INTEGER NOT NULL,
    text TEXT NOT NULL,
    quantity TEXT,
    unit TEXT,
    name TEXT NOT NULL,
    note TEXT,
    PRIMARY KEY (partId, position)
  ) WITHOUT ROWID;

  CREATE TABLE steps (
    partId TEXT NOT NULL REFERENCES parts ON DELETE CASCADE,
    position INTEGER NOT NULL,
    text TEXT NOT NULL,
    ovenTempC REAL,
    timers TEXT NOT NULL,
    PRIMARY KEY (partId, position)
  ) WITHOUT ROWID;

  -- Keyed by recipe, so that a dismissal carries over to later variants.
  CREATE TABLE auditFindings (
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    key TEXT NOT NULL,
    variantId TEXT NOT NULL,
    type TEXT NOT NULL,
    message TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('open', 'fixed', 'dismissed')),
    PRIMARY KEY (recipeId, key)
  ) WITHOUT ROWID;

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    recipeId TEXT REFERENCES recipes ON DELETE CASCADE,
    content TEXT NOT NULL
  );
`
