/** Returns `recipeText` with the register and effort of `style`, where those are set. */
export function applyStyle(recipeText, style) {
  return {
    ...recipeText,
    register: style.register ?? recipeText.register ?? null,
    effort: style.effort ?? recipeText.effort ?? null,
  }
}

export function getStyle({ register = null, effort = null }) {
  return { register, effort }
}
