import { getMemberId } from '../../domain/features/backup/upgradeVersion1'
import { groupItems } from '../../lib/collections'
import { insertRows, updateRow } from '../rows'

const SCRIPT = `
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
`

/** Every name on a rule becomes a member, so the rule stays in force. SQLite's lower() would fold only ASCII names. */
export default async function migratePeople(transaction) {
  await transaction.runScript(SCRIPT)
  const rules = await transaction.getAll('SELECT * FROM preferences WHERE member IS NOT NULL ORDER BY createdAt, rowid')
  for (const memberRules of groupItems(rules, getMemberId)) {
    const [{ member, createdAt }] = memberRules
    const personId = getMemberId({ member })
    await insertRows(transaction, 'people', [{ id: personId, name: member, role: 'member', createdAt }])
    for (const { id } of memberRules) await updateRow(transaction, 'preferences', id, { personId, member })
  }
}
