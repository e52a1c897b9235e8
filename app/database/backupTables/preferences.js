export const PREFERENCE_TABLES = {
  rules: {
    tableName: 'preferences',
    condition: "kind IN ('allergy', 'diet')",
    columns: ['id', 'kind', 'subject', 'confidence', 'source', 'active', 'createdAt', 'member', 'endsOn'],
    booleanColumns: ['active'],
  },
  tastes: {
    tableName: 'preferences',
    condition: "kind IN ('like', 'dislike')",
    columns: ['id', 'kind', 'subject', 'confidence', 'source', 'active', 'createdAt'],
    booleanColumns: ['active'],
  },
}
