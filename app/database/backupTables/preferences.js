export const PREFERENCE_TABLES = {
  people: {
    tableName: 'people',
    condition: 'TRUE',
    columns: ['id', 'name', 'role', 'createdAt'],
    excludedColumns: ['isSelected'],
  },
  rules: {
    tableName: 'preferences',
    condition: "kind IN ('allergy', 'diet')",
    columns: ['id', 'kind', 'subject', 'confidence', 'source', 'active', 'createdAt', 'personId', 'member', 'endsOn'],
    booleanColumns: ['active'],
  },
  tastes: {
    tableName: 'preferences',
    condition: "kind IN ('like', 'dislike')",
    columns: ['id', 'kind', 'subject', 'confidence', 'source', 'active', 'createdAt'],
    booleanColumns: ['active'],
  },
}
