import { appendLines, appendToLastPart } from './recipeLines.mjs'
import { createChatOutput } from './replies/chat.mjs'
import { createElevateOutput } from './replies/elevate.mjs'
import { createImportOutput } from './replies/extractRecipe.mjs'
import { createPlanOutput } from './replies/fillWeek.mjs'
import { createFixOutput } from './replies/fixFinding.mjs'
import { createPartOutput, createRebuildOutput } from './replies/rebuild.mjs'
import { getExcludedFood } from './rules.mjs'

const OUTPUT_FACTORIES = {
  chat: createChatOutput,
  rebuild: createRebuildOutput,
  elevate: createElevateOutput,
  regenerate_part: createPartOutput,
  fix_finding: createFixOutput,
  fill_week: createPlanOutput,
  import: createImportOutput,
}

const getBannedConvention = ({ avoidList }) => avoidList[0]
const getRuledOutFood = ({ rules }) => rules[0] && getExcludedFood(rules[0])

const VIOLATION_MODES = {
  banned_convention_once: { getViolation: getBannedConvention, failsOnRetry: false },
  banned_convention_always: { getViolation: getBannedConvention, failsOnRetry: true },
  rule_violation_once: { getViolation: getRuledOutFood, failsOnRetry: false },
  rule_violation_always: { getViolation: getRuledOutFood, failsOnRetry: true },
}

export const MODES = ['normal', 'slow', 'refusal', 'malformed', 'no_images', ...Object.keys(VIOLATION_MODES)]

/** Adds `item`, a food or a convention, to whichever field of `output` carries the answer. */
function addViolation(output, item) {
  const lines = { steps: [`Serve with ${item}.`] }
  const addToFirstTitle = entries => entries.with(0, { ...entries[0], title: `${entries[0].title} with ${item}` })

  if (output.recipe) return { ...output, recipe: appendToLastPart(output.recipe, lines) }
  if (output.part) return { ...output, part: appendLines(output.part, lines) }
  if (output.planSuggestions) {
    // The server restores a saved recipe's title, so the suggestion must not be linked to one.
    const suggestions = output.planSuggestions.with(0, { ...output.planSuggestions[0], recipeId: null })
    return { ...output, planSuggestions: addToFirstTitle(suggestions) }
  }
  if (output.ideas.length > 0) return { ...output, ideas: addToFirstTitle(output.ideas) }
  return {
    ...output,
    suggestedChanges: [...output.suggestedChanges, { instruction: `Add ${item}`, removes: [], adds: [item] }],
  }
}

function createOutput(request, mode) {
  const output = OUTPUT_FACTORIES[request.task](request)
  const violationMode = VIOLATION_MODES[mode]
  if (!violationMode || request.task === 'import') return output

  const isRetry = request.violations.length > 0
  const item = violationMode.getViolation(request)
  return item && (violationMode.failsOnRetry || !isRetry) ? addViolation(output, item) : output
}

/** Returns the `content` and `refusal` of the assistant's message. */
export function createMessage(request, mode) {
  if (mode === 'refusal') return { content: null, refusal: "I'm sorry, I can't help with that." }
  if (mode === 'malformed') return { content: '{"text": "Here is your recipe", "recipe": {"title": ', refusal: null }
  return { content: JSON.stringify(createOutput(request, mode)), refusal: null }
}
