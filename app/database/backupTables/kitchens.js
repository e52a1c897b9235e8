export const KITCHEN_TABLES = {
  kitchens: {
    tableName: 'kitchens',
    condition: 'TRUE',
    columns: ['id', 'usualServings', 'equipment'],
    jsonColumns: ['equipment'],
  },
}
