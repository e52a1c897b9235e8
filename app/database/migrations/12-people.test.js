import { readFixture } from '../../../test/releaseFixtures'
import { createSqliteConnection } from '../../../test/sqliteConnection'
import { createTestStores } from '../../../test/testStores'

test('names that differ in the case of an accented letter become one member', async () => {
  const connection = await createSqliteConnection(readFixture('saltbox.sqlite'))
  await connection.execAsync("UPDATE preferences SET member = iif(member = 'Maya', 'Zoë', 'ZOË') WHERE member NOT NULL")

  const { ruleStore } = await createTestStores({ connectDatabase: async () => connection })

  expect(ruleStore.members).toMatchObject([{ name: 'Zoë' }])
  expect(ruleStore.listPersonRules(ruleStore.members[0].id)).toHaveLength(2)
})
