export default `
  CREATE TABLE cookLog (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    variantId TEXT NOT NULL,
    -- A local date, YYYY-MM-DD.
    date TEXT NOT NULL
  );
  CREATE INDEX cookLogByRecipe ON cookLog (recipeId, date);
  CREATE INDEX cookLogByDate ON cookLog (date);

  CREATE TABLE cookSessions (
    recipeId TEXT PRIMARY KEY REFERENCES recipes ON DELETE CASCADE,
    variantId TEXT NOT NULL,
    title TEXT NOT NULL,
    servings INTEGER NOT NULL,
    stepIndex INTEGER NOT NULL,
    stepCount INTEGER NOT NULL
  );

  -- In this table and the next, instants are milliseconds since the epoch.
  CREATE TABLE timers (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    pausedAt INTEGER
  );
  CREATE INDEX timersByRecipe ON timers (recipeId);

  CREATE TABLE schedules (
    recipeId TEXT PRIMARY KEY REFERENCES recipes ON DELETE CASCADE,
    variantId TEXT NOT NULL,
    serveAt INTEGER NOT NULL,
    notificationIds TEXT NOT NULL,
    calendarEvents TEXT NOT NULL
  );
`
