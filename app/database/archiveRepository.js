export function listVariantTitles(database) {
  return database.getAll(
    `SELECT DISTINCT recipeId, title FROM variants
     WHERE recipeId NOT IN (SELECT id FROM recipes WHERE deletedAt IS NOT NULL)`,
  )
}
