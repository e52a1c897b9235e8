/** Any schema.org property may hold nothing, one value or a list. */
export function toArray(value) {
  return [value].flat(Infinity).filter(item => item !== null && item !== undefined)
}

/** "schema:Recipe" and "https://schema.org/Recipe" both give "Recipe". */
export function removeNamespace(term) {
  return term.split(/[/:]/).findLast(Boolean) ?? ''
}

export function isRecipeType(type) {
  return typeof type === 'string' && removeNamespace(type).toLowerCase() === 'recipe'
}
