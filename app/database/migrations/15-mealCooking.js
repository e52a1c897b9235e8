export default `
  ALTER TABLE cookLog ADD COLUMN rating INTEGER CHECK (rating BETWEEN 1 AND 5);
  ALTER TABLE cookLog ADD COLUMN note TEXT NOT NULL DEFAULT '';

  -- A JSON array.
  ALTER TABLE cookSessions ADD COLUMN checkedKeys TEXT NOT NULL DEFAULT '[]';
  -- The instant from which an untouched session counts as abandoned.
  ALTER TABLE cookSessions ADD COLUMN expiresAt INTEGER NOT NULL DEFAULT 0;
  UPDATE cookSessions SET expiresAt = 1000 * (strftime('%s', 'now', '+1 day')
    + 60 * coalesce((SELECT max(leadTimeMinutes) FROM parts WHERE parts.variantId = cookSessions.variantId), 0));

  ALTER TABLE timers ADD COLUMN dishName TEXT NOT NULL DEFAULT '';
  UPDATE timers SET dishName = (SELECT title FROM recipes WHERE recipes.id = recipeId);

  -- The cook's own duration for a step. The id is that of the variant, a period and the step's index.
  CREATE TABLE stepEstimates (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    minutes INTEGER NOT NULL CHECK (minutes >= 0)
  );
  CREATE INDEX stepEstimatesByRecipe ON stepEstimates (recipeId);

  -- The id is that of a meal or a recipe. It is no foreign key, since the row must outlive either until its
  -- notifications and calendar events are removed. progress and the columns with plural names hold JSON.
  ALTER TABLE schedules RENAME TO recipeSchedules;
  CREATE TABLE schedules (
    id TEXT PRIMARY KEY,
    isMeal INTEGER NOT NULL CHECK (isMeal IN (0, 1)),
    serveAt INTEGER NOT NULL,
    recipeIds TEXT NOT NULL,
    madeAheadIds TEXT NOT NULL,
    progress TEXT,
    hasNotifications INTEGER NOT NULL CHECK (hasNotifications IN (0, 1)),
    hasCalendarEvents INTEGER NOT NULL CHECK (hasCalendarEvents IN (0, 1)),
    notificationIds TEXT NOT NULL,
    calendarEvents TEXT NOT NULL
  );
  INSERT INTO schedules
    SELECT recipeId, 0, serveAt, json_array(recipeId), '[]', NULL, json_array_length(notificationIds) > 0,
      json_array_length(calendarEvents) > 0, notificationIds, calendarEvents
    FROM recipeSchedules;
  DROP TABLE recipeSchedules;
`
