export default `
  -- Requests carry more than version 1.0 listed, so its consent is asked again. A refusal stands.
  DELETE FROM settings
  WHERE key IN ('aiConsentAt', 'isAiConsentAnswered')
    AND (SELECT value FROM settings WHERE key = 'aiConsentAt') != 'null';

  CREATE TABLE kitchens (id TEXT PRIMARY KEY, usualServings INTEGER, equipment TEXT NOT NULL);
`
