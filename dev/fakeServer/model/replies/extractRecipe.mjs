const MAX_TITLE_LENGTH = 80
const MAX_INGREDIENT_LENGTH = 120

const LIST_MARKER_PATTERN = /^(?:[^\p{L}\p{N}#]+|(?:step )?\d+[.):]\s+)/iu
const HEADING_PATTERN = /^(?:# )?(?:ingredients|instructions|directions|method|steps):?$/i
const END_PATTERN = /^(?:# )?(?:notes|comments|nutrition):?$/i
const YIELD_PATTERN = /\b(?:serves|makes):? (\d{1,2})\b(?: [a-z]+)?|\b(\d{1,2}) servings/i

/** The transcription of any photo. */
const CARD_RECIPE = {
  title: 'Oat crisps',
  kind: 'food',
  parts: [
    {
      name: '',
      leadTimeMinutes: 0,
      ingredients: ['1 c. butter', '[unreadable] c. brown sugar', '3 c. oats', '1/2 c. walnuts'],
      steps: ['Melt the butter with the sugar.', 'Stir in the oats and walnuts.', 'Bake at 350°F for 12 min.'],
    },
  ],
  servings: 24,
  yieldText: 'Makes 2 dozen',
  authorNotes: 'Watch the edges!',
  sourceName: 'Grandma’s card, 1962',
}

const isIngredient = line => /^\p{N}/u.test(line) && line.length <= MAX_INGREDIENT_LENGTH && !/^\d+-\p{L}/u.test(line)

function splitLines(text) {
  const lines = text
    .split('\n')
    .map(line => line.trim().replace(LIST_MARKER_PATTERN, '').replace(/#\w+/g, '').trim())
    .filter(line => line !== '' && !HEADING_PATTERN.test(line) && line.search(YIELD_PATTERN) !== 0)
  const endIndex = lines.findIndex(line => END_PATTERN.test(line))
  return endIndex === -1 ? lines : lines.slice(0, endIndex)
}

/** Takes the lines from the first amount to the last as the ingredients, and the lines after them as the steps. */
export function createImportOutput({ input, imageUrls = [] }) {
  if (imageUrls.length > 0) return { recipe: CARD_RECIPE }
  const lines = splitLines(input)
  const firstIndex = lines.findIndex(isIngredient)
  const lastIndex = lines.findLastIndex(isIngredient)
  if (firstIndex === lastIndex) return { recipe: null }

  const ingredients = lines.slice(firstIndex, lastIndex + 1)
  const yieldMatch = input.match(YIELD_PATTERN)
  return {
    recipe: {
      title: lines.slice(0, firstIndex).find(line => line.length <= MAX_TITLE_LENGTH) ?? 'Imported recipe',
      kind: 'food',
      parts: [{ name: '', leadTimeMinutes: 0, ingredients, steps: lines.slice(lastIndex + 1) }],
      servings: yieldMatch ? Number(yieldMatch[1] ?? yieldMatch[2]) : null,
      yieldText: yieldMatch?.[0] ?? null,
    },
  }
}
