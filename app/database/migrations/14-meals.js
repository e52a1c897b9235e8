import { convertVersion1List } from '../../domain/features/backup/convertVersion1List'
import { toLocalDate } from '../../lib/localDate'
import { insertRows } from '../rows'

const SCRIPT = `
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

  INSERT INTO typedItems (id, text, isChecked)
    SELECT id, text, isChecked FROM shoppingLines WHERE recipeId IS NULL ORDER BY rowid;

  DROP TABLE shoppingLines;
  DROP TABLE planEntries;
`

async function listIngredientTexts(transaction, recipeId) {
  const rows = await transaction.getAll(
    `SELECT text FROM ingredients JOIN parts ON parts.id = partId
     WHERE variantId = (SELECT currentVariantId FROM recipes WHERE id = ?) ORDER BY parts.position, ingredients.position`,
    [recipeId],
  )
  return rows.map(row => row.text)
}

async function readVersion1List(transaction) {
  const lines = await transaction.getAll('SELECT * FROM shoppingLines WHERE recipeId IS NOT NULL ORDER BY rowid')
  const planEntries = await transaction.getAll('SELECT * FROM planEntries')
  const ingredientsByRecipeId = new Map()
  for (const recipeId of new Set(lines.map(line => line.recipeId))) {
    ingredientsByRecipeId.set(recipeId, await listIngredientTexts(transaction, recipeId))
  }
  return convertVersion1List(lines, { planEntries, ingredientsByRecipeId, today: toLocalDate(Date.now()) })
}

export default async function migrateMeals(transaction) {
  const { shoppingSources, purchases } = await readVersion1List(transaction)
  await transaction.runScript(SCRIPT)
  await insertRows(transaction, 'shoppingSources', shoppingSources)
  await insertRows(transaction, 'purchases', purchases)
}
