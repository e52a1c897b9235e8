import { makeAutoObservable, observableRef } from 'mobx'

/** The recipes that are selected in one list. A selection outlives a change of the search or the filters. */
export class RecipeSelection {
  isActive = false
  selectedIds = new Set()

  constructor() {
    makeAutoObservable(this, { selectedIds: observableRef })
  }

  get recipeIds() {
    return [...this.selectedIds]
  }

  /** Returns undefined while the selection is not active. */
  isSelected(recipeId) {
    return this.isActive ? this.selectedIds.has(recipeId) : undefined
  }

  /** Also activates the selection. */
  setRecipes(recipeIds) {
    this.isActive = true
    this.selectedIds = new Set(recipeIds)
  }

  toggleRecipe(recipeId) {
    const otherIds = this.recipeIds.filter(id => id !== recipeId)
    this.setRecipes(this.selectedIds.has(recipeId) ? otherIds : [...otherIds, recipeId])
  }

  endSelection() {
    this.isActive = false
    this.selectedIds = new Set()
  }
}
