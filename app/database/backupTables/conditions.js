export const DELETED_RECIPE_IDS = 'SELECT id FROM recipes WHERE deletedAt IS NOT NULL'
export const HAS_NO_DELETED_RECIPE = `(recipeId IS NULL OR recipeId NOT IN (${DELETED_RECIPE_IDS}))`
