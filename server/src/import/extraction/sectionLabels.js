// Words that introduce each list on a recipe page, as a heading or in a class name.
const LABELS_BY_FIELD = {
  ingredients: [
    'ingredient',
    'ingredients',
    'ingredient list',
    'what you need',
    'what you ll need',
    'you will need',
    'ingrédients',
    'ingredientes',
    'ingredienti',
    'ingrediënten',
    'ingredienser',
    'zutaten',
  ],
  steps: [
    'instruction',
    'instructions',
    'cooking instructions',
    'direction',
    'directions',
    'method',
    'step',
    'steps',
    'preparation',
    'procedure',
    'how to make it',
    'what to do',
    'préparation',
    'preparación',
    'preparazione',
    'modo de preparo',
    'bereiding',
    'zubereitung',
  ],
}

const FIELD_BY_LABEL = new Map(
  Object.entries(LABELS_BY_FIELD).flatMap(([field, labels]) => labels.map(label => [label, field])),
)
const MAX_LABEL_LENGTH = 30

/** @returns {'ingredients' | 'steps' | null} The list that `text` introduces, if `text` is only a label. */
export function getFieldForLabel(text) {
  if (text.trim().length > MAX_LABEL_LENGTH) return null
  return (
    FIELD_BY_LABEL.get(
      text
        .toLowerCase()
        .match(/[\p{L}\p{N}]+/gu)
        ?.join(' '),
    ) ?? null
  )
}

/** @returns {'ingredients' | 'steps' | null} The list that the element's own text introduces. */
export function getLabelledField(element) {
  return getFieldForLabel(element.children.map(child => (child.type === 'text' ? child.data : '')).join(''))
}
