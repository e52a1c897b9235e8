import { findFoods } from '../../../foods/findFoods'
import { HOMONYMS } from '../../../foods/nonFoodWords'
import { RULE_GROUPS } from '../../../foods/ruleGroups'
import { selectPresentFoods } from '../../../foods/selectPresentFoods'
import { SERVING_PREPOSITIONS } from '../../../recipe/analysis/senseWords'
import { isFigurative, isImitation, isMeatless, isSideDish, isVerb } from '../../../recipe/analysis/wordSenses'
import { ARTICLES } from '../../../text/grammarWords'
import { selectNegatedRanges } from '../../../text/negation'
import { skipHyphen } from '../../../text/phraseIndex'
import { splitStatements } from '../../../text/sentences'
import { tokenizeText } from '../../../text/tokenizeText'
import { compareRanges, getTerm, isCompoundHyphen, isInRange } from '../../../text/tokenQueries'
import { BARE_NEGATIONS, PHRASE_BOUNDARIES, PORTION_WORDS } from './proseWords'

/**
 * One naming of a food in running text.
 * @typedef {import('../../../text/negation').TokenRange & object} Mention
 * @property {import('../../../foods/buildLexicon').Food | null} food Null for a word that a rule matches literally.
 * @property {import('../../../text/negation').TokenRange} nounPhrase "The 2 candied pecans". Adjacent foods share one.
 * @property {boolean} isNegated Whether the text says that it is absent, removed or replaced.
 * @property {boolean} isFigurative Whether it is a color, a tool or a standard of comparison.
 * @property {boolean} isUncertain
 * @property {string[]} [excludedIds]
 */

const MARKDOWN_EMPHASIS = /[*_]+/g
// The analysis is cubic in the length of a sentence, so one over 600 characters is split, at a comma if it has one.
const BOUNDED_SEGMENT = /[\s\S]{1,600}$|[\s\S]{1,600},|[\s\S]{1,600}\s|[\s\S]{1,600}/g
const MAX_MODIFIER_COUNT = 8

/** A homonym is a food after another food or a preposition ("lemon tart", "on toast"), but not in "sweet and tart". */
function isNonFoodHomonym(tokens, { startIndex, endIndex }, previousMatch) {
  if (endIndex - startIndex > 1 || !HOMONYMS.has(tokens[startIndex].normalized)) return false
  if (isSideDish(tokens, { startIndex, endIndex })) return false
  return previousMatch?.endIndex !== startIndex && !SERVING_PREPOSITIONS.has(getTerm(tokens, startIndex - 1))
}

function isModifier(tokens, index) {
  const { type, lemma } = tokens[index]
  if (lemma === 'of') return PORTION_WORDS.has(tokens[index - 1]?.lemma)
  return type === 'symbol' ? lemma === '/' || isCompoundHyphen(tokens, index) : !PHRASE_BOUNDARIES.has(lemma)
}

/** Extends `startIndex` over the modifiers and the article before it, unless their extent is unclear. */
function findPhraseStart(tokens, startIndex, previousEndIndex) {
  for (let index = startIndex - 1; startIndex - index <= MAX_MODIFIER_COUNT; index--) {
    if (index < 0) return 0
    if (index < previousEndIndex || BARE_NEGATIONS.has(tokens[index].normalized)) break
    if (ARTICLES.has(tokens[index].normalized)) return index
    if (!isModifier(tokens, index)) return index + 1
  }
  return startIndex
}

/** Returns the noun phrase of each of `ranges`. */
function listNounPhrases(tokens, ranges) {
  const nounPhrases = []
  for (const { startIndex, endIndex } of ranges) {
    const previous = nounPhrases.at(-1)
    // In "no-egg peanut cookies", only the egg is absent.
    const isCompound =
      previous &&
      skipHyphen(tokens, previous.endIndex) === startIndex &&
      !tokens
        .slice(Math.max(0, previous.startIndex - 2), startIndex)
        .some(token => BARE_NEGATIONS.has(token.normalized))
    if (isCompound) previous.endIndex = endIndex
    nounPhrases.push(
      isCompound ? previous : { startIndex: findPhraseStart(tokens, startIndex, previous?.endIndex ?? 0), endIndex },
    )
  }
  return nounPhrases
}

/** Returns `ranges`, which are in text order, each with its `nounPhrase` and `isNegated`. */
export function addNounPhrases(tokens, ranges) {
  const nounPhrases = listNounPhrases(tokens, ranges)
  const negatedPhrases = selectNegatedRanges(tokens, [...new Set(nounPhrases)], true)
  return ranges.map((range, index) => ({
    ...range,
    nounPhrase: nounPhrases[index],
    isNegated: negatedPhrases.includes(nounPhrases[index]),
  }))
}

function findLiteralMatches(tokens, literalWords, knownRanges) {
  return tokens.flatMap(({ lemma }, index) =>
    literalWords.has(lemma) && !knownRanges.some(range => isInRange(range, index))
      ? { food: null, startIndex: index, endIndex: index + 1 }
      : [],
  )
}

function analyzeSentence(text, literalWords) {
  const tokens = tokenizeText(text)
  const foodMatches = findFoods(tokens)
  const nonFoods = foodMatches.filter(
    (match, index) => isVerb(tokens, foodMatches, index) || isNonFoodHomonym(tokens, match, foodMatches[index - 1]),
  )
  const nouns = foodMatches.filter(match => !nonFoods.includes(match))
  const { matches, absentRanges } = selectPresentFoods(tokens, nouns, 'prose')
  const qualifiers = absentRanges.filter(range => !range.food)
  const negatedMatches = nouns.filter(
    match => absentRanges.includes(match) && !qualifiers.some(range => isInRange(range, match.startIndex)),
  )
  const literalMatches = findLiteralMatches(tokens, literalWords, foodMatches.concat(qualifiers))
  const ranges = [...matches, ...negatedMatches, ...literalMatches].sort(compareRanges)
  const mentions = addNounPhrases(tokens, ranges).map((range, index) => ({
    ...range,
    ...(isMeatless(tokens, range, ranges[index - 1]) && {
      excludedIds: RULE_GROUPS.vegetarian.foodIds.concat(range.excludedIds ?? []),
    }),
    isFigurative: isFigurative(tokens, range),
    isUncertain: range.food !== null && isImitation(tokens, range, ranges[index - 1]),
  }))
  return { text, tokens, mentions, qualifiers, absentRanges: qualifiers.concat(nonFoods) }
}

/**
 * Splits `text` into sentences, each with its `mentions`, its `qualifiers` such as "nut-free", and the `absentRanges`
 * that name no food.
 * @param {Set<string>} [literalWords] Lemmas that count as mentions although the food table lacks them.
 */
export function findMentions(text, literalWords = new Set()) {
  const sentences = splitStatements(text.replace(MARKDOWN_EMPHASIS, ''))
    .flatMap(statement => statement.match(BOUNDED_SEGMENT))
    .map(segment => analyzeSentence(segment, literalWords))
  const mentions = sentences.flatMap(sentence => sentence.mentions)
  const absentIds = new Set([
    ...sentences.flatMap(sentence => sentence.qualifiers).flatMap(qualifier => qualifier.foodIds),
    ...mentions.flatMap(({ food, isNegated }) => (food && isNegated ? food.id : [])),
  ])
  // A named dish is cooked to order, so "a satay with no peanuts" has none. A product such as hummus is unchanged.
  for (const mention of mentions) {
    if (mention.food?.family !== 'dish' || mention.isNegated || absentIds.size === 0) continue
    mention.excludedIds = [...absentIds, ...(mention.excludedIds ?? [])]
  }
  return sentences
}
