import { capitalizeText } from '../../text/strings'
import { getTermsBefore } from '../../text/tokenQueries'
import {
  CLAUSE_STARTERS,
  COOKING_VERBS,
  DETERMINERS,
  HANDLING_VERBS,
  LABEL_OVERRIDES,
  NOUN_FOLLOWERS,
  PROCESS_NOUNS,
  PROCESS_VERBS,
} from './timerWords'

const DEFAULT_LABEL = 'Timer'
const VERB_SUFFIX = /(ing|ed|s)$/
// In order of preference.
const MATCHERS = [matchMainVerb, matchLocation, matchClauseVerb, matchInflectedProcess]

function isVerb(term) {
  return PROCESS_VERBS.has(term) || COOKING_VERBS.has(term) || HANDLING_VERBS.has(term)
}

/** Returns "bake" for "baking", "baked" and "bakes", or undefined. */
function findBaseVerb(term) {
  const stem = term.replace(VERB_SUFFIX, '')
  return stem === term ? undefined : [stem, `${stem}e`, stem.slice(0, -1)].find(isVerb)
}

function startsClause(previousTerm) {
  return previousTerm === undefined || CLAUSE_STARTERS.has(previousTerm) || previousTerm.endsWith('ly')
}

/** Whether one of PROCESS_VERBS names a thing here, and not a process. */
function isUsedAsName(term, previousTerm, nextTerm) {
  return PROCESS_VERBS.has(term) && !PROCESS_NOUNS.has(term) && (DETERMINERS.has(previousTerm) || nextTerm === 'mixer')
}

function matchMainVerb(term, previousTerm, nextTerm) {
  if (previousTerm === 'continue' || previousTerm === 'keep') return findBaseVerb(term)
  if (PROCESS_VERBS.has(term)) return isUsedAsName(term, previousTerm, nextTerm) ? undefined : term
  return COOKING_VERBS.has(term) && startsClause(previousTerm) && !NOUN_FOLLOWERS.has(nextTerm) ? term : undefined
}

function matchLocation(term, previousTerm, nextTerm) {
  return LABEL_OVERRIDES.has(term) && !isUsedAsName(term, previousTerm, nextTerm) ? term : undefined
}

function matchClauseVerb(term, previousTerm) {
  if (!startsClause(previousTerm)) return undefined
  return HANDLING_VERBS.has(term) ? term : findBaseVerb(term)
}

function matchInflectedProcess(term) {
  const verb = findBaseVerb(term)
  return PROCESS_VERBS.has(verb) ? verb : undefined
}

function findNearestMatch(termsBefore, matchTerm) {
  for (let index = 0; index < termsBefore.length; index++) {
    const match = matchTerm(termsBefore[index], termsBefore[index + 1], termsBefore[index - 1])
    if (match) return match
  }
  return undefined
}

function findVerb(termsBefore) {
  // In "simmer, stirring every 10 minutes" the interval belongs to the nearest verb.
  const matchers = termsBefore[0] === 'every' ? [matchClauseVerb, ...MATCHERS] : MATCHERS
  for (const matchTerm of matchers) {
    const verb = findNearestMatch(termsBefore, matchTerm)
    if (verb) return verb
  }
  return undefined
}

/** Returns the label, such as "Simmer", of the timer whose duration starts at token `index`. */
export function findTimerLabel(tokens, index) {
  const termsBefore = getTermsBefore(tokens, index)
  // "This takes about 10 minutes" refers to the previous sentence.
  const verb = findVerb(termsBefore) ?? findVerb(getTermsBefore(tokens, index - termsBefore.length - 1))
  if (!verb) return DEFAULT_LABEL
  return LABEL_OVERRIDES.get(verb) ?? capitalizeText(verb)
}
