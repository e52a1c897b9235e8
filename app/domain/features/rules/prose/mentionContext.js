// Predicates on one mention in its sentence.
import { getComposition } from '../../../foods/getComposition'
import { buildPhraseIndex, findPhrases } from '../../../text/findPhrases'
import { LIST_JOINERS } from '../../../text/negationWords'
import { matchPhrase } from '../../../text/phraseIndex'
import { getTerm, getTermsBefore, getTokensBefore } from '../../../text/tokenQueries'
import {
  COMPARISON_PREFIXES,
  COMPARISON_SUFFIXES,
  COPULAS,
  DEMONSTRATIVES,
  PORTION_WORDS,
  PRO_VERBS,
  QUALITY_LINKS,
  QUALITY_WORDS,
} from './proseWords'

const MAX_PREFIX_LENGTH = 3
const MAX_QUALITY_DISTANCE = 5
const PASSIVE_PARTICIPLE = /[^e]ed$|^(bound|built|cut|made|set)$/

const SIMILE_OPENERS_BY_LINK = new Map(Object.entries({ like: 'until', to: 'similar' }))

const prefixIndex = buildPhraseIndex([[COMPARISON_PREFIXES]])
const suffixIndex = buildPhraseIndex([[COMPARISON_SUFFIXES]])

/** Whether only a quality of the food is meant: "the crunch of celery", "the same lift as wine". */
function isQualitySource(tokens, { startIndex }) {
  const linkIndex = getTerm(tokens, startIndex) === 'that' ? startIndex : startIndex - 1
  const link = getTerm(tokens, linkIndex)
  if (!QUALITY_LINKS.has(link) || getTerm(tokens, linkIndex - 1).startsWith('come')) return false
  return getTokensBefore(tokens, linkIndex, link === 'of' ? 1 : MAX_QUALITY_DISTANCE).some(
    ({ normalized }) => QUALITY_WORDS.has(normalized) || normalized.endsWith('ness'),
  )
}

/** Finds "until crisp, like bacon", "a similar heat to mustard" and "as long as egg whites do". */
function isSimile(tokens, { startIndex, endIndex }) {
  const opener = SIMILE_OPENERS_BY_LINK.get(getTerm(tokens, startIndex - 1))
  if (opener && getTermsBefore(tokens, startIndex).includes(opener)) return true
  return PRO_VERBS.has(getTerm(tokens, endIndex)) && tokens[endIndex + 1]?.type !== 'word'
}

/** Whether the food is only a standard for another: "crisper than wheat flour". */
export function isCompared({ tokens }, { nounPhrase }) {
  const previousTokens = getTokensBefore(tokens, nounPhrase.startIndex + 1, MAX_PREFIX_LENGTH + 1)
  const hasPrefix = findPhrases(prefixIndex, previousTokens).some(match => match.endIndex >= previousTokens.length - 1)
  return (
    hasPrefix ||
    isSimile(tokens, nounPhrase) ||
    isQualitySource(tokens, nounPhrase) ||
    matchPhrase(suffixIndex, tokens, nounPhrase.endIndex) !== null
  )
}

/** Whether the food is already known to the cook, as "the tahini" is and "some tahini" is not. */
export function isDefinite({ tokens }, { nounPhrase }) {
  return DEMONSTRATIVES.has(getTerm(tokens, nounPhrase.startIndex))
}

/** Whether it names what is being cooked ("this puttanesca", "the batter"), whose recipe is checked on its own. */
export function isDishUnderDiscussion({ tokens }, { food, isAmbiguous, nounPhrase }) {
  if (!food?.isDish || food.family === 'bread' || food.family === 'pasta') return false
  const article = getTerm(tokens, nounPhrase.startIndex)
  const isWholeDish = food.family === 'dish' || food.family === 'dessert'
  return isAmbiguous || (DEMONSTRATIVES.has(article) && (isWholeDish || article !== 'the'))
}

/** Whether the sentence explains one food by another from the same source: "gammon is cured pork". */
export function isInDefinition({ tokens, mentions }, mention) {
  if (mention.food === null) return false
  const sharesSource = ({ food }) =>
    [...getComposition(food.id).contains].some(id => getComposition(mention.food.id).contains.has(id))
  const isJoiner = ({ normalized }, index) => LIST_JOINERS.has(normalized) || (index === 0 && normalized === 'with')
  const hasVerbBetween = other => {
    const [first, second] = other.startIndex < mention.startIndex ? [other, mention] : [mention, other]
    const gap = tokens.slice(first.nounPhrase.endIndex, second.startIndex)
    return gap.length > 0 && (gap.some(token => COPULAS.has(token.normalized)) || !gap.some(isJoiner))
  }
  return mentions.some(
    other => other.food && !other.isAmbiguous && !other.isFigurative && hasVerbBetween(other) && sharesSource(other),
  )
}

/** Whether it follows a passive that says how something is made: "egg rolls are sealed with peanut butter". */
export function followsPassive({ tokens }, { nounPhrase: { startIndex } }) {
  return COPULAS.has(getTerm(tokens, startIndex - 3)) && PASSIVE_PARTICIPLE.test(getTerm(tokens, startIndex - 2))
}

/** Whether an amount is given: "a handful of peanuts", "2 eggs". */
export function isMeasured({ tokens }, { nounPhrase, startIndex }) {
  const modifiers = tokens.slice(nounPhrase.startIndex, startIndex)
  return modifiers.some(token => token.type === 'number' || PORTION_WORDS.has(token.lemma))
}
