import { buildPhraseIndex, findPhrases } from '../../text/findPhrases'
import { selectNegatedRanges } from '../../text/negation'
import { splitStatements } from '../../text/sentences'
import { tokenizeText } from '../../text/tokenizeText'
import { splitList } from '../../text/wordLists'
import { CONVENTIONS } from './conventions'

/** What follows one of these in a statement is not done: "there's no need to light a grill". */
const UNNEEDED_ACTION = /\b(?:no need to|(?:do not|don['’]t) (?:need|have) to)\b[^,:]*/gi

function indexPhrases(phrases, maskingPhrases) {
  return buildPhraseIndex([[splitList(phrases)], [splitList(maskingPhrases), null]])
}

function createMatcher({ name, phrases, pairs = [], maskingPhrases, exemptingPhrases, requestPhrases }) {
  const namePhrase = tokenizeText(name.replaceAll('-', ' ')).map(token => token.lemma)
  return {
    name,
    // A statement matches a pattern when it has a phrase from each of the pattern's indexes.
    patterns: [
      [buildPhraseIndex([[[namePhrase.join(' ')]]])],
      ...[[phrases], ...pairs].map(lists => lists.map(list => indexPhrases(list, maskingPhrases))),
    ],
    // The convention's own phrases mask its exemptions: "grill pan" is no grill.
    exemptionPattern: [indexPhrases(exemptingPhrases, phrases)],
    requestPattern: [indexPhrases(requestPhrases)],
  }
}

let matchers

/** Built on first use, to keep it out of the app's start-up. */
function getMatchers() {
  matchers ??= CONVENTIONS.map(createMatcher)
  return matchers
}

function hasAffirmedPhrase(index, tokens) {
  const matches = findPhrases(index, tokens)
  if (matches.length === 0) return false
  const negatedMatches = selectNegatedRanges(tokens, matches, true)
  return matches.some(match => !negatedMatches.includes(match) && !isInNegatedList(tokens, match))
}

/** Whether `match` is the last item of "no microgreens or edible flowers". */
function isInNegatedList(tokens, { startIndex }) {
  const precedingWords = tokens.slice(0, startIndex).map(token => token.normalized)
  return ['or', 'nor'].includes(precedingWords.at(-1)) && precedingWords.some(word => ['no', 'without'].includes(word))
}

/** Returns a function that tests whether any statement of `texts` matches a pattern. */
function createPatternTester(texts) {
  const statements = texts.flatMap(splitStatements).map(text => tokenizeText(text.replace(UNNEEDED_ACTION, '')))
  return pattern => statements.some(tokens => pattern.every(index => hasAffirmedPhrase(index, tokens)))
}

/** Returns those of `names` whose convention `texts` use. A negated mention is not a use. */
export function selectUsedConventions(names, texts) {
  const hasPattern = createPatternTester(texts)
  return getMatchers()
    .filter(({ name }) => names.includes(name))
    .filter(({ patterns, exemptionPattern }) => patterns.some(hasPattern) && !hasPattern(exemptionPattern))
    .map(({ name }) => name)
}

/** Returns those of `names` whose convention the user asks for in `texts`. */
export function selectRequestedConventions(names, texts) {
  const hasPattern = createPatternTester(texts)
  return getMatchers()
    .filter(({ name }) => names.includes(name))
    .filter(({ patterns, requestPattern }) => [...patterns, requestPattern].some(hasPattern))
    .map(({ name }) => name)
}
