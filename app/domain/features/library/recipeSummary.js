import { LEXICON_VERSION } from '../../foods/version'
import { buildFoodIndex } from '../rules/foodIndex'
import { scanRecipeFoods } from '../rules/scanRecipeFoods'
import { buildSearchTerms } from '../search/searchTerms'
import { buildTags } from './tagEdits'

/** Returns what the Library needs to search a recipe and check it against rules without parsing it. */
export function buildRecipeIndex(parsedRecipe, tags) {
  const { titleTerms, terms } = buildSearchTerms(parsedRecipe, tags)
  const foodScan = scanRecipeFoods(parsedRecipe)
  const { groups, words } = buildFoodIndex(foodScan)
  return { lexiconVersion: LEXICON_VERSION, titleTerms, terms, foodScan, foodGroups: groups, foodWords: words }
}

/** Returns the fields that a recipe takes from `variant` when that becomes its current variant. */
export function buildRecipeSummary({ id, recipeText, parsedRecipe }, tagEdits) {
  const { title, kind, register, effort, servings, sourceUrl } = recipeText
  const tags = buildTags(parsedRecipe, tagEdits)
  return {
    currentVariantId: id,
    title,
    kind,
    register,
    effort,
    baseServings: servings,
    sourceUrl,
    tags,
    tagEdits,
    ...buildRecipeIndex(parsedRecipe, tags),
  }
}
