import { listVariantTitles } from '../../database/archiveRepository'
import { listUnparsedVariants } from '../../database/variantRepository'
import { foldText } from '../../domain/text/foldText'

function getContentKey({ title, parts }) {
  return [title, ...parts.flatMap(part => [...part.ingredients, ...part.steps])].map(foldText).join('\n')
}

/** Recognizes a recipe whose title and lines equal those of any saved variant, so that an edit hides no duplicate. */
export class DuplicateIndex {
  #database
  /** A saved recipe is read only when an incoming one has its title. */
  #unreadRecipeIdsByTitle = new Map()
  #contentKeys = new Set()

  constructor(database) {
    this.#database = database
  }

  async loadTitles() {
    for (const { recipeId, title } of await listVariantTitles(this.#database)) {
      const titleKey = foldText(title)
      if (!this.#unreadRecipeIdsByTitle.has(titleKey)) this.#unreadRecipeIdsByTitle.set(titleKey, [])
      this.#unreadRecipeIdsByTitle.get(titleKey).push(recipeId)
    }
  }

  async hasRecipe(recipeText) {
    const titleKey = foldText(recipeText.title)
    if (this.#unreadRecipeIdsByTitle.has(titleKey)) {
      const variants = await listUnparsedVariants(this.#database, this.#unreadRecipeIdsByTitle.get(titleKey))
      variants.forEach(variant => this.addRecipe(variant.recipeText))
      this.#unreadRecipeIdsByTitle.delete(titleKey)
    }
    return this.#contentKeys.has(getContentKey(recipeText))
  }

  addRecipe(recipeText) {
    this.#contentKeys.add(getContentKey(recipeText))
  }
}
