/** Saves `formChanges` as a new variant of `recipe`, as the editor would, and resolves to the updated recipe. */
export async function editRecipe({ draftStore, recipeStore }, recipe, formChanges) {
  const draftId = draftStore.startEditing(recipe)
  await draftStore.updateForm(draftId, formChanges)
  return recipeStore.loadRecipe(await draftStore.saveDraft(draftId))
}
