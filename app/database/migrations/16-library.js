const FAVORITE_TAGS = "('favorite', 'favourite')"

const removeFavoriteTags = source =>
  `(SELECT json_group_array(value) FROM json_each(${source}) WHERE value NOT IN ${FAVORITE_TAGS})`

// Splits the terms at their spaces by turning them into a JSON array.
const INSERT_VOCABULARY = `
  INSERT INTO vocabulary (term)
  SELECT value FROM json_each('[' || replace(json_quote(new.terms || new.sourceTerms), ' ', '","') || ']')
  WHERE value != '' ON CONFLICT DO NOTHING;`

export default `
  DROP INDEX recipesForLibrary;

  -- Derived from the current variant and the notes. Re-indexing fills them.
  ALTER TABLE recipes ADD COLUMN sortTitle TEXT NOT NULL DEFAULT '';
  ALTER TABLE recipes ADD COLUMN lineCount INTEGER;
  ALTER TABLE recipes ADD COLUMN minutes INTEGER;
  ALTER TABLE recipes ADD COLUMN isTimeEstimated INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE recipes ADD COLUMN noteTerms TEXT NOT NULL DEFAULT '';
  ALTER TABLE recipes ADD COLUMN sourceTerms TEXT NOT NULL DEFAULT '';
  ALTER TABLE recipes ADD COLUMN requirements TEXT NOT NULL DEFAULT '[]';

  -- Version 1.0 imported another app's favorites as a tag.
  UPDATE recipes SET
    isFavorite = 1,
    tags = ${removeFavoriteTags('tags')},
    tagEdits = json_set(tagEdits, '$.added', json(${removeFavoriteTags("tagEdits, '$.added'")}))
  WHERE EXISTS (SELECT 1 FROM json_each(tags) WHERE value IN ${FAVORITE_TAGS});

  -- Covers every search, filter and sort, so that they read the table only for the rows that they return.
  CREATE INDEX recipesForLibrary ON recipes (
    deletedAt, updatedAt DESC, id, titleTerms, terms, foodGroups, register, effort,
    kind, isFavorite, rating, minutes, sortTitle, tags, noteTerms, sourceTerms
  );
  CREATE INDEX recipesWithoutLines ON recipes (id) WHERE lineCount = 0;
  CREATE INDEX recipesForPantry ON recipes (id, deletedAt, requirements);

  -- Every term that was ever indexed, as the candidates for correcting a typo. It leaves out noteTerms, which are
  -- saved at each keystroke and so would add partial words.
  CREATE TABLE vocabulary (term TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TRIGGER extendVocabularyOnInsert AFTER INSERT ON recipes BEGIN ${INSERT_VOCABULARY} END;
  CREATE TRIGGER extendVocabularyOnUpdate AFTER UPDATE OF terms, sourceTerms ON recipes BEGIN ${INSERT_VOCABULARY} END;
`
