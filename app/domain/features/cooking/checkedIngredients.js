/** Identifies an ingredient line among all recipes. */
export function getIngredientKey(variantId, { partIndex, lineIndex }) {
  return `${variantId}.${partIndex}.${lineIndex}`
}

export function toggleKey(keys, key) {
  return keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key]
}
