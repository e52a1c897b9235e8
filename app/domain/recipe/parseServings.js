import { MAX_SERVINGS, MIN_SERVINGS } from './limits'

export function parseServings(yieldText) {
  const servings = Number(/\d+/.exec(yieldText ?? ''))
  return servings >= MIN_SERVINGS && servings <= MAX_SERVINGS ? servings : null
}
