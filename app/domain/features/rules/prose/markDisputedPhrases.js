import { getTerm, isInRange, skipTerms } from '../../../text/tokenQueries'
import { addNounPhrases } from './findMentions'
import { isCompared, isDefinite, isMeasured } from './mentionContext'
import { INSTRUCTION_FILLERS, OBJECT_MARKERS, SUBORDINATORS } from './proseWords'
import { ENDORSEMENTS, hasCue, splitClauses } from './splitClauses'

const DISPUTING_CUES = ['prohibition', 'caution', 'habit']

function isWarnedAgainst(clauses, clause, { startIndex }) {
  const isDecisive = cue =>
    cue.value === 'suggestion' ||
    DISPUTING_CUES.includes(cue.value) ||
    (cue.value === 'negation' && clause.cues.includes(cue))
  const cueBefore = clauses.flatMap(({ cues }) => cues).findLast(cue => cue.startIndex < startIndex && isDecisive(cue))
  return cueBefore ? cueBefore.value !== 'suggestion' : hasCue(clause.cues, DISPUTING_CUES)
}

/** Whether `mention` is in a comparison or a subordinate clause of `clause`: "as finely as you'd chop pistachios". */
function isSubordinate({ tokens }, clause, mention) {
  const words = tokens.slice(clause.startIndex, mention.startIndex).map(token => token.normalized)
  // "With" resumes the instruction, except in "crisper than with butter".
  const resumesInstruction = (word, index) => word === ',' || (word === 'with' && !SUBORDINATORS.has(words[index - 1]))
  const index = words.findLastIndex((word, wordIndex) => SUBORDINATORS.has(word) || resumesInstruction(word, wordIndex))
  return SUBORDINATORS.has(words[index]) && words[index - 1] !== 'such' && words[index - 1] !== 'well'
}

/** Whether `mention` is what the first verb of `clause` acts on, or follows a word such as "with". */
function isObject({ tokens }, clause, { nounPhrase: { startIndex } }) {
  if (startIndex <= skipTerms(tokens, clause.startIndex, INSTRUCTION_FILLERS) + 1) return true
  return tokens[startIndex - 1].type !== 'word' || OBJECT_MARKERS.has(getTerm(tokens, startIndex - 1))
}

/** Whether a step explains with the food and does not ask for it: "real pesto has pine nuts", "it passes for bacon". */
function isExplanation(sentence, clause, mention) {
  if (!sentence.step || isMeasured(sentence, mention)) return false
  if (isSubordinate(sentence, clause, mention)) return true
  if (hasCue(clause.cues, ENDORSEMENTS)) return false
  const isGeneral = ({ value, startIndex }) =>
    value === 'composition' || (value === 'generality' && startIndex <= clause.startIndex + 1)
  return clause.cues.some(isGeneral) || !(isDefinite(sentence, mention) || isObject(sentence, clause, mention))
}

/**
 * A recipe may talk about a food that it does not list: "skip the usual almonds", "(check the label for shrimp)".
 * Returns `sentence` with such phrases marked as uncertain, so that they give a label check.
 * @param {{ tokens: object[], phrases: object[] }} sentence An ingredient line, or a sentence of a step.
 * @param {(phrase: object) => boolean} isDisputable
 */
export function markDisputedPhrases(sentence, isDisputable) {
  const { tokens } = sentence
  const foodPhrases = sentence.phrases.filter(phrase => phrase.food)
  if (!foodPhrases.some(isDisputable)) return sentence
  const clauses = splitClauses(tokens, foodPhrases)
  const isDisputed = mention => {
    const clause = clauses.find(candidate => isInRange(candidate, mention.startIndex))
    if (mention.isNegated || isCompared(sentence, mention)) return true
    return isWarnedAgainst(clauses, clause, mention) || isExplanation(sentence, clause, mention)
  }
  const phrases = addNounPhrases(tokens, foodPhrases).map(mention =>
    isDisputable(mention) && isDisputed(mention) ? { ...mention, isUncertain: true } : mention,
  )
  return { ...sentence, phrases }
}
