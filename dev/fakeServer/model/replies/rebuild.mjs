import { applyInstruction, parseChanges } from '../changes.mjs'
import { appendLines, getIngredientName } from '../recipeLines.mjs'
import { capitalizeText } from '../text.mjs'
import { createVariantOutput } from './createVariantOutput.mjs'

const MAX_LABEL_LENGTH = 40
const EXTRA_REST_MINUTES = 60

const LABEL_PREFIXES = { replace: 'with', add: 'with', remove: 'no', double: 'extra', halve: 'less', diet: '' }

function createLabel(changeTexts) {
  const label = changeTexts
    .flatMap(parseChanges)
    .slice(0, 2)
    .map(({ type, food, replacement }) => `${LABEL_PREFIXES[type]} ${getIngredientName(replacement ?? food)}`.trim())
    .join(', ')
  return label && label.length <= MAX_LABEL_LENGTH ? capitalizeText(label) : 'Your changes'
}

export function createRebuildOutput({ rules, context: { recipe, changes } }) {
  return createVariantOutput({
    recipe: changes.reduce(applyInstruction, recipe),
    rules,
    variantLabel: createLabel(changes),
    changeSummary: `${changes.join('. ')}.`,
  })
}

function addRest(part) {
  const step = `Cover and rest for ${EXTRA_REST_MINUTES} minutes more, so that the flavors settle.`
  return { ...appendLines(part, { steps: [step] }), leadTimeMinutes: part.leadTimeMinutes + EXTRA_REST_MINUTES }
}

export function createPartOutput({ input, rules, context }) {
  const part = context.recipe.parts[context.partIndex]
  const partName = part.name.toLowerCase() || 'method'
  const hasInstruction = parseChanges(input).length > 0
  const { recipe, ...output } = createVariantOutput({
    recipe: hasInstruction
      ? applyInstruction({ ...context.recipe, parts: [part] }, input)
      : { ...context.recipe, parts: [addRest(part)] },
    rules,
    variantLabel: `New ${partName}`,
    changeSummary: `Rewrote the ${partName} ${hasInstruction ? 'as you asked' : 'with a longer rest'}.`,
  })
  return { part: recipe.parts[0], ...output }
}
