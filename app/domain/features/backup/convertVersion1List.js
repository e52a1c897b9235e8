// Version 1.0 stored one shopping line per ingredient. Migration 14 and format 1 backups both convert them here.
import { groupItems } from '../../../lib/collections'

/**
 * @typedef {{ id: string, recipeId: string, planEntryId: string | null, text: string, servings: number,
 *   baseServings: number, isChecked: boolean | number }} Version1Line
 */

const HEADING = /^#|:$/

/**
 * Version 1.0 deleted a cleared line, so those are the `ingredients` without one. A line may be part of its
 * ingredient's text. If a line matches no ingredient, the recipe was edited and nothing counts as cleared.
 */
function listClearedTexts(lines, ingredients) {
  const texts = ingredients.filter(text => !HEADING.test(text))
  if (lines.some(line => !texts.some(text => text.includes(line.text)))) return []
  return texts.filter(text => !lines.some(line => text.includes(line.text)))
}

function listPurchases({ sourceId, recipeId, planEntryId, servings, baseServings, lines }, ingredientsByRecipeId) {
  const clearedTexts = listClearedTexts(lines, ingredientsByRecipeId.get(recipeId) ?? [])
  return [
    ...lines.filter(line => line.isChecked).map(({ text }) => ({ text, status: 'checked', batchId: 'version1' })),
    ...clearedTexts.map(text => ({ text, status: 'cleared', batchId: 'version1-cleared' })),
  ].map((purchase, index) => ({
    id: `${sourceId}/${planEntryId ?? 'added'}/${index}`,
    sourceId,
    factor: servings / baseServings,
    date: null,
    ...purchase,
  }))
}

function createSource(additions) {
  const [{ sourceId, recipeId }] = additions
  if (sourceId !== recipeId) return { id: sourceId, recipeId: null, servings: null, isActive: true }
  const servings = additions.reduce((sum, addition) => sum + addition.servings, 0)
  return { id: sourceId, recipeId, servings, isActive: true }
}

/**
 * The lines of a dinner from `today` on follow its meal. A past, cleared or replaced dinner would leave the list, so its
 * lines become those of an added recipe.
 * @param {Version1Line[]} lines Without typed items.
 * @param {{ planEntries: object[], ingredientsByRecipeId: Map<string, string[]>, today: string }} context
 * @returns {{ shoppingSources: object[], purchases: object[] }}
 */
export function convertVersion1List(lines, { planEntries, ingredientsByRecipeId, today }) {
  const isPlanned = ({ planEntryId, recipeId }) =>
    planEntries.some(entry => entry.id === planEntryId && entry.recipeId === recipeId && entry.date >= today)
  const additions = groupItems(lines, line => line.planEntryId ?? line.recipeId).map(group => {
    const [line] = group
    return { ...line, sourceId: isPlanned(line) ? line.planEntryId : line.recipeId, lines: group }
  })
  return {
    shoppingSources: groupItems(additions, addition => addition.sourceId).map(createSource),
    purchases: additions.flatMap(addition => listPurchases(addition, ingredientsByRecipeId)),
  }
}
