import { buildKeyIndex, findPhrases } from '../../../text/findPhrases'
import { NEGATED_VERBS } from '../../../text/grammarWords'
import { matchPhrase } from '../../../text/phraseIndex'
import { compareRanges, getTerm, isInRange, skipTerms } from '../../../text/tokenQueries'
import {
  ACCEPTANCE_WORDS,
  CLAUSE_OPENERS,
  COMMA_CLAUSE_OPENERS,
  CUE_PHRASES,
  INSTRUCTION_FILLERS,
  INTRODUCTORY_WORDS,
  NON_CUE_PHRASES,
  USE_VERBS,
} from './proseWords'

/**
 * A token range of one sentence.
 * @typedef {import('../../../text/negation').TokenRange & object} Clause
 * @property {keyof typeof CLAUSE_OPENERS} type
 * @property {{ value: string, startIndex: number, endIndex: number }[]} cues In text order. `value` is a key of
 *   CUE_PHRASES, or "negation".
 */

const MAX_ACCEPTANCE_DISTANCE = 3

const openerIndex = buildKeyIndex(CLAUSE_OPENERS)
const commaOpenerIndex = buildKeyIndex(COMMA_CLAUSE_OPENERS)
const cueIndex = buildKeyIndex(CUE_PHRASES, NON_CUE_PHRASES)

export const ENDORSEMENTS = ['suggestion', 'reassurance', 'praise']

export function hasCue(cues, values) {
  return cues.some(cue => values.includes(cue.value))
}

function isUseVerb(tokens, index, foodRanges) {
  const startsFoodName = range => range.startIndex === index && range.endIndex > index + 1
  return USE_VERBS.has(getTerm(tokens, index)) && !foodRanges.some(startsFoodName)
}

/** Returns the type of the clause that starts at `index`, or null if `currentClause` continues. */
function getOpenedType({ tokens, foodRanges }, index, currentClause) {
  const followsComma = getTerm(tokens, index - 1) === ','
  const opener =
    matchPhrase(openerIndex, tokens, index) ?? (followsComma && matchPhrase(commaOpenerIndex, tokens, index))
  if (opener) return opener.value
  if (!currentClause) return 'other'
  const firstIndex = skipTerms(tokens, currentClause.startIndex, INSTRUCTION_FILLERS)
  const endsIntroduction = followsComma && INTRODUCTORY_WORDS.has(getTerm(tokens, firstIndex))
  const isCoordinated = followsComma || getTerm(tokens, index - 1) === 'and'
  return index > firstIndex && (endsIntroduction || (isCoordinated && isUseVerb(tokens, index, foodRanges)))
    ? 'other'
    : null
}

/** A negated verb outside every phrase is a cue too: a prohibition in "isn't safe", and otherwise a plain negation. */
function findCues(tokens) {
  const cues = findPhrases(cueIndex, tokens)
  const negations = tokens.flatMap(({ normalized }, index) => {
    if (!NEGATED_VERBS.has(normalized) || cues.some(cue => isInRange(cue, index))) return []
    const nextTokens = tokens.slice(index + 1, index + 1 + MAX_ACCEPTANCE_DISTANCE)
    const isLimit = nextTokens.some(token => token.normalized === 'too')
    const deniesUse = USE_VERBS.has(getTerm(tokens, index + 1)) && normalized !== 'wont'
    const isProhibition = !isLimit && (deniesUse || nextTokens.some(token => ACCEPTANCE_WORDS.has(token.normalized)))
    return { value: isProhibition ? 'prohibition' : 'negation', startIndex: index, endIndex: index + 1 }
  })
  return cues.concat(negations).sort(compareRanges)
}

/**
 * Splits one sentence. The verb that opens an instruction is a `suggestion` cue.
 * @param {import('../../../text/negation').TokenRange[]} foodRanges
 * @returns {Clause[]}
 */
export function splitClauses(tokens, foodRanges) {
  const openings = []
  for (let index = 0; index < tokens.length; index++) {
    const type = getOpenedType({ tokens, foodRanges }, index, openings.at(-1))
    if (type) openings.push({ type, startIndex: index })
  }
  const sentenceCues = findCues(tokens)
  return openings.map((opening, clauseIndex) => {
    const clause = { ...opening, endIndex: openings[clauseIndex + 1]?.startIndex ?? tokens.length }
    const cues = sentenceCues.filter(cue => isInRange(clause, cue.startIndex))
    const verbIndex = skipTerms(tokens, clause.startIndex, INSTRUCTION_FILLERS)
    if (!isUseVerb(tokens, verbIndex, foodRanges)) return { ...clause, cues }
    return { ...clause, cues: [{ value: 'suggestion', startIndex: verbIndex, endIndex: verbIndex + 1 }, ...cues] }
  })
}
