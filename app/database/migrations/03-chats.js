export default `
  -- A recipe has one chat, whose id equals its recipeId.
  CREATE TABLE chats (
    id TEXT PRIMARY KEY,
    recipeId TEXT REFERENCES recipes ON DELETE CASCADE,
    variantId TEXT,
    register TEXT,
    effort TEXT,
    inputText TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX chatsByRecipe ON chats (recipeId, updatedAt);

  CREATE TABLE chatMessages (
    id TEXT PRIMARY KEY,
    chatId TEXT NOT NULL REFERENCES chats ON DELETE CASCADE,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    details TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX chatMessagesByChat ON chatMessages (chatId);

  CREATE TABLE chatChanges (
    id TEXT PRIMARY KEY,
    messageId TEXT NOT NULL REFERENCES chatMessages ON DELETE CASCADE,
    text TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('suggested', 'skipped', 'pending', 'removed', 'applied'))
  );
  CREATE INDEX chatChangesByMessage ON chatChanges (messageId);

-- What is typed on the Elevate or Redo screen, until its request has given a draft.
CREATE TABLE revisionInstructions (
  id TEXT PRIMARY KEY,
  recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
  text TEXT NOT NULL
);
CREATE INDEX revisionInstructionsByRecipe ON revisionInstructions (recipeId);
`
