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
    'składniki',
    'ainekset',
    'hozzávalók',
    'ингредиенты',
    'υλικά',
    '材料',
  ],
  steps: [
    'instruction',
    'instructions',
    'cooking instructions',
    'recipe instructions',
    'step by step',
    'step by step instructions',
    'cooking directions',
    'cooking method',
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
    'bereidingswijze',
    'zubereitung',
    'anleitung',
    'instrucciones',
    'elaboración',
    'procedimento',
    'étapes',
    'gör så här',
    'fremgangsmåde',
    'fremgangsmåte',
    'przygotowanie',
    'valmistus',
    'elkészítés',
    'приготовление',
    'εκτέλεση',
    '作り方',
  ],
}

/** The word "step", as in "Step 3". */
export const STEP_WORDS =
  'step stap steg trin trinn schritt étape etapa paso passo passaggio krok korak vaihe lépés adım шаг βήμα'.split(' ')

const FIELD_BY_LABEL = new Map(
  Object.entries(LABELS_BY_FIELD).flatMap(([field, labels]) => labels.map(label => [label, field])),
)
const MAX_LABEL_LENGTH = 40
// The end of "ingredients for 4 servings", "ingredients serves 4" and "ingredients 12"
const COUNT_SUFFIX = /( (for|serves|pour|für|para|per|voor))? \d+( (serving|people|person|portion)\p{L}*)?$/u

/** @returns {'ingredients' | 'steps' | null} The list that `text` introduces, if `text` is only a label. */
export function getFieldForLabel(text) {
  if (text.trim().length > MAX_LABEL_LENGTH) return null
  const label = (text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).join(' ')
  if (FIELD_BY_LABEL.get(label.replace(COUNT_SUFFIX, '')) === 'ingredients') return 'ingredients'
  return FIELD_BY_LABEL.get(label) ?? null
}

/** @returns {'ingredients' | 'steps' | null} The list that the element's own text introduces. */
export function getLabelledField(element) {
  return getFieldForLabel(element.children.map(child => (child.type === 'text' ? child.data : '')).join(''))
}
