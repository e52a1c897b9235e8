export default `
  CREATE TABLE people (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('member', 'guest')),
    -- Whether a guest is selected in "Cooking for".
    isSelected INTEGER NOT NULL DEFAULT 0 CHECK (isSelected IN (0, 1)),
    createdAt TEXT NOT NULL
  );

  -- Deferred, so that a restore can insert rules and people in either order. The member column holds the person's name.
  ALTER TABLE preferences ADD COLUMN personId TEXT REFERENCES people ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED;

  -- Every name on an existing rule becomes a member, so the rule stays in force.
  INSERT INTO people (id, name, role, createdAt)
  SELECT 'member:' || lower(member), member, 'member', min(createdAt) FROM preferences
  WHERE member IS NOT NULL GROUP BY lower(member);
  UPDATE preferences SET personId = 'member:' || lower(member);
`
