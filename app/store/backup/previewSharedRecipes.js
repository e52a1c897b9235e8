import { createSharedItem } from '../../domain/features/backup/sharedRecipes'
import { findRuleViolations } from '../../domain/features/rules/findRuleViolations'
import { parseRecipe } from '../../domain/recipe/parseRecipe'

/** Resolves to the items of a shared file, each with its `violations` of the receiver's `rules`. */
export async function previewSharedRecipes({ reader, rules, task }) {
  const items = []
  async function previewPage(records) {
    for (const record of records) {
      const item = createSharedItem(record, reader)
      items.push({
        ...item,
        violations: rules.length > 0 ? findRuleViolations(parseRecipe(item.recipeText), rules) : [],
      })
      await task.yieldControl()
    }
    await task.completeItems(1)
  }

  task.startCounting(reader.getPageCount('recipes'))
  await reader.readSection('recipes', previewPage, task.yieldControl)
  return items
}
