import { getStepLabel } from '../../recipe/analysis/sections'
import { INSTRUCTION_VERBS } from '../../text/grammarWords'
import { getRangeText, getTerm, hasLemma } from '../../text/tokenQueries'
import { createStepFinding } from './findings'
import { isDrinkGarnish, listRequiredPhrases } from './listRequiredPhrases'
import { NOTE_WORDS } from './words/missingWords'

/** Returns the steps labelled as notes ("Tip: …"), and every step after a "Notes" heading. */
function listNoteSteps({ steps }) {
  const isNote = step => hasLemma(getStepLabel(step), NOTE_WORDS)
  const isNotesHeading = step => isNote(step) && step.tokens.length <= getStepLabel(step).length + 1
  const headingIndex = steps.findIndex((step, index) => index > 0 && isNotesHeading(step))
  return steps.filter((step, index) => isNote(step) || (headingIndex !== -1 && index > headingIndex))
}

function isRemark({ tokens, phrases }) {
  const isRequired = ({ startIndex, candidates }) => candidates.length > 0 || getTerm(tokens, startIndex - 1) === 'the'
  const hasNumber = tokens.some(token => token.type === 'number')
  return !INSTRUCTION_VERBS.has(tokens[0].lemma) && !hasNumber && !phrases.some(isRequired)
}

/** The last step often ends with ideas that use no listed food: "Simmer 5 minutes. Mop up with bread." */
function dropClosingRemarks(sentences) {
  const lastIndex = sentences.findLastIndex(
    (sentence, index) => sentence.step !== sentences[index - 1]?.step || !isRemark(sentence),
  )
  return sentences.slice(0, lastIndex + 1)
}

/** Reports each food that the steps need and the ingredients lack, at its first mention. */
export function checkMissingIngredients(recipe) {
  const noteSteps = new Set(recipe.parts.flatMap(listNoteSteps))
  const instructions = dropClosingRemarks(recipe.sentences.filter(sentence => !noteSteps.has(sentence.step)))
  const findingsByFood = new Map()
  for (const sentence of instructions) {
    for (const phrase of listRequiredPhrases(sentence, sentence.step === instructions.at(-1).step)) {
      const { food } = phrase
      if (findingsByFood.has(food)) continue
      if (recipe.kind === 'drink' && isDrinkGarnish(sentence, phrase)) continue
      const message = `The ingredients don’t list ${getRangeText(sentence, phrase)}.`
      findingsByFood.set(
        food,
        createStepFinding(recipe, sentence, { type: 'missing_ingredient', subject: food.id, message }),
      )
    }
  }
  return [...findingsByFood.values()]
}
