import { excludeViolations } from './libraryRepository'

const MAX_MAIN_FOOD_COUNT = 10
const MAX_FOOD_NAME_LENGTH = 60

function matchAlternatives(columnName, alternatives) {
  return {
    sql: `(${alternatives.map(() => `${columnName} GLOB ?`).join(' OR ')})`,
    parameters: alternatives.map(substring => `*${substring}*`),
  }
}

async function describeRecipe(database, recipeId) {
  const { currentVariantId, ...recipe } = await database.getFirst(
    'SELECT id, title, register, effort, currentVariantId FROM recipes WHERE id = ?',
    [recipeId],
  )
  const rows = await database.getAll(
    `SELECT substr(ingredients.name, 1, ?) AS name FROM parts JOIN ingredients ON partId = parts.id
     WHERE variantId = ? AND ingredients.name != '' ORDER BY parts.position, ingredients.position LIMIT ?`,
    [MAX_FOOD_NAME_LENGTH, currentVariantId, MAX_MAIN_FOOD_COUNT],
  )
  return { ...recipe, mainFoods: rows.map(row => row.name) }
}

/**
 * Lists the recipes that break none of `rules` and have the most of `queryWords`, where a word in the title counts
 * twice. Ties go to `register`, then to the most recently saved.
 * @param {string[][]} filter.queryWords As from parseSearchQuery.
 */
export async function listMatchingRecipes(database, { queryWords, register, rules }, limit) {
  const matches = queryWords.flatMap(word => [matchAlternatives('terms', word), matchAlternatives('titleTerms', word)])
  const ruleCondition = excludeViolations(rules)
  const rows = await database.getAll(
    `SELECT id, ${['0', ...matches.map(match => match.sql)].join(' + ')} AS score FROM recipes
     WHERE deletedAt IS NULL AND ${ruleCondition.sql}
     ORDER BY score DESC, coalesce(register = ?, 0) DESC, updatedAt DESC, id LIMIT ?`,
    [...matches.flatMap(match => match.parameters), ...ruleCondition.parameters, register, limit],
  )
  return Promise.all(rows.map(row => describeRecipe(database, row.id)))
}
