import {
  CLAUSE_STARTERS,
  COOKING_VERBS,
  HANDLING_VERBS,
  LABEL_OVERRIDES,
  NOUN_FOLLOWERS,
  PROCESS_VERBS,
} from './timerWords'

const DEFAULT_LABEL = 'Timer'

function isVerb(term) {
  return PROCESS_VERBS.has(term) || COOKING_VERBS.has(term) || HANDLING_VERBS.has(term)
}

/** Returns "bake" for "baking" and "stir" for "stirring", or undefined. */
function findGerundVerb(term) {
  if (!term.endsWith('ing')) return undefined
  const stem = term.slice(0, -'ing'.length)
  return [stem, `${stem}e`, stem.slice(0, -1)].find(isVerb)
}

function startsClause(previousTerm) {
  return previousTerm === undefined || CLAUSE_STARTERS.has(previousTerm) || previousTerm.endsWith('ly')
}

function matchMainVerb(term, previousTerm, nextTerm) {
  if (previousTerm === 'continue' || previousTerm === 'keep') return findGerundVerb(term)
  if (PROCESS_VERBS.has(term)) return previousTerm === 'the' ? undefined : term
  if (term === 'boil') return term
  return COOKING_VERBS.has(term) && startsClause(previousTerm) && !NOUN_FOLLOWERS.has(nextTerm) ? term : undefined
}

function matchLocation(term) {
  return LABEL_OVERRIDES.has(term) ? term : undefined
}

function matchAnyVerb(term, previousTerm) {
  if (!startsClause(previousTerm)) return undefined
  return HANDLING_VERBS.has(term) ? term : findGerundVerb(term)
}

function findNearestMatch(termsBefore, matchTerm) {
  for (let index = 0; index < termsBefore.length; index++) {
    const match = matchTerm(termsBefore[index], termsBefore[index + 1], termsBefore[index - 1])
    if (match) return match
  }
  return undefined
}

/**
 * Returns the label of a timer, such as "Simmer".
 * @param {string[]} termsBefore The terms of the sentence before the duration, nearest first.
 */
export function findTimerLabel(termsBefore) {
  // In "simmer, stirring every 10 minutes" the interval belongs to the nearest verb.
  const matchers =
    termsBefore[0] === 'every' ? [matchAnyVerb, matchMainVerb] : [matchMainVerb, matchLocation, matchAnyVerb]
  for (const matchTerm of matchers) {
    const term = findNearestMatch(termsBefore, matchTerm)
    if (term) return LABEL_OVERRIDES.get(term) ?? term[0].toUpperCase() + term.slice(1)
  }
  return DEFAULT_LABEL
}
