import { LEXICON_VERSION } from '../../foods/version'
import { getRecipeTime } from '../../recipe/recipeTime'
import { tokenizeText } from '../../text/tokenizeText'
import { listRequirements } from '../pantry/requirements'
import { buildFoodIndex } from '../rules/foodIndex'
import { scanRecipeFoods } from '../rules/scanRecipeFoods'
import { buildSearchTerms } from '../search/searchTerms'
import { buildTags } from './tagEdits'

const SORT_NUMBER_WIDTH = 5

/** Ignores case, accents and punctuation, and pads numbers so that "5-minute" precedes "10-minute". */
function buildSortTitle(title) {
  return tokenizeText(title)
    .filter(token => token.type !== 'symbol')
    .map(({ type, normalized }) => (type === 'number' ? normalized.padStart(SORT_NUMBER_WIDTH, '0') : normalized))
    .join(' ')
}

/** Returns what the Library needs to search, sort and check a recipe against rules without parsing it. */
export function buildRecipeIndex(parsedRecipe, tags) {
  const foodScan = scanRecipeFoods(parsedRecipe)
  const { groups, words } = buildFoodIndex(foodScan)
  const lines = parsedRecipe.parts.flatMap(part => [...part.ingredients, ...part.steps])
  const time = getRecipeTime(parsedRecipe)
  return {
    lexiconVersion: LEXICON_VERSION,
    ...buildSearchTerms(parsedRecipe, tags),
    foodScan,
    foodGroups: groups,
    foodWords: words,
    sortTitle: buildSortTitle(parsedRecipe.title),
    lineCount: lines.filter(line => !line.isHeading).length,
    minutes: time?.minutes ?? null,
    isTimeEstimated: time?.isEstimate ?? false,
    requirements: listRequirements(parsedRecipe),
  }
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
