import { createSqliteConnection } from '../../../test/sqliteConnection'
import { BACKUP_SECTIONS } from '../../domain/features/backup/backupFormat'
import { SECTION_TABLES } from '.'
import { openDatabase } from '../openDatabase'

/** Columns that a backup holds inside each recipe's record. */
const NESTED_COLUMNS = {
  variants: [
    ...['id', 'recipeId', 'parentVariantId', 'createdAt', 'label', 'changeSummary', 'shapedBy', 'title', 'kind'],
    ...['servings', 'register', 'effort', 'sourceUrl', 'drinkSpec', 'techniqueSummary', 'substitutionLadder'],
    ...['description', 'authorNotes', 'prepMinutes', 'cookMinutes', 'totalMinutes', 'yieldText', 'sourceName'],
    ...['labelChecks', 'safetyNotes'],
  ],
  parts: ['id', 'variantId', 'position', 'name', 'leadTimeMinutes'],
  ingredients: ['partId', 'position', 'text'],
  steps: ['partId', 'position', 'text'],
  recipePhotos: ['recipeId', 'photoId', 'position'],
  auditFindings: ['recipeId', 'key', 'variantId', 'type', 'message', 'state'],
}

/** Columns of nested tables that a restore computes again. */
const DERIVED_COLUMNS = {
  ingredients: ['quantity', 'unit', 'name', 'note'],
  steps: ['ovenTempC', 'timers'],
}

const EXCLUDED_TABLES = [
  // The entitlement and consent must never arrive in a file.
  'settings',
  // Unfinished work.
  'drafts',
  'pendingImports',
  'cookSessions',
  'revisionInstructions',
  // These stand for notifications and calendar events on one phone.
  'timers',
  'schedules',
  // Derived from the recipes.
  'vocabulary',
  // Transfer queues.
  'photoUploads',
  'photoDownloads',
  'photoDeletions',
]

function listQualifiedColumns(columnsByTable) {
  return columnsByTable.flatMap(([tableName, columns]) => columns.map(columnName => `${tableName}.${columnName}`))
}

test('every table and column is either backed up or listed as left out', async () => {
  const database = await openDatabase(await createSqliteConnection())
  const rows = await database.getAll(
    `SELECT tables.name AS tableName, columns.name AS columnName
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
  )
  const storedColumns = rows
    .filter(row => !EXCLUDED_TABLES.includes(row.tableName))
    .map(row => `${row.tableName}.${row.columnName}`)

  const listedColumns = listQualifiedColumns([
    ...Object.values(SECTION_TABLES).map(table => [
      table.tableName,
      [...table.columns, ...(table.excludedColumns ?? [])],
    ]),
    ...Object.entries(NESTED_COLUMNS),
    ...Object.entries(DERIVED_COLUMNS),
  ])
  expect([...new Set(listedColumns)].sort()).toEqual(storedColumns.sort())
})

// A schema drops an unknown field without an error, so a round trip would not reveal the loss.
test.each(Object.entries(SECTION_TABLES))('the schema of %s has a field for each column', (sectionName, table) => {
  const { schema } = BACKUP_SECTIONS[sectionName]
  const { shape } = schema.options?.[0] ?? schema
  const expectedFieldNames = table.columns.map(columnName => (columnName === 'photoId' ? 'photoIds' : columnName))

  expect(Object.keys(shape)).toEqual(expect.arrayContaining(expectedFieldNames))
})
