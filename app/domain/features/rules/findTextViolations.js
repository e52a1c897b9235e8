import { findFoods } from '../../foods/findFoods'
import { HOMONYMS } from '../../foods/nonFoodWords'
import { selectPresentFoods } from '../../foods/selectPresentFoods'
import { SERVING_PREPOSITIONS } from '../../recipe/analysis/senseWords'
import { isFigurative, isImitation, isVerb } from '../../recipe/analysis/wordSenses'
import { selectNegatedRanges } from '../../text/negation'
import { splitStatements } from '../../text/sentences'
import { tokenizeText } from '../../text/tokenizeText'
import { matchRules } from './findRuleViolations'
import { scanLine } from './scanLine'

const MARKDOWN_EMPHASIS = /[*_]+/g

/** A homonym is a food after another food or a preposition ("lemon tart", "on toast"), but not in "sweet and tart". */
function isNonFoodHomonym(tokens, { startIndex, endIndex }, previousMatch) {
  if (endIndex - startIndex > 1 || !HOMONYMS.has(tokens[startIndex].normalized)) return false
  return previousMatch?.endIndex !== startIndex && !SERVING_PREPOSITIONS.has(tokens[startIndex - 1]?.normalized)
}

/** Finds negated words whether or not they are in the lexicon, for the subjects that are matched literally. */
function findNegatedWords(tokens) {
  return tokens.flatMap((token, index) =>
    selectNegatedRanges(tokens, [{ startIndex: index, endIndex: index + 1 }], true),
  )
}

/** A named dish is cooked to order, so "a satay with no peanuts" has none. A product such as hummus is unchanged. */
function excludeFromDish(match, absentIds) {
  if (match.food.family !== 'dish' || absentIds.length === 0) return match
  return { ...match, excludedIds: absentIds }
}

function analyzeSentence(text) {
  const tokens = tokenizeText(text)
  return { text, tokens, ...selectPresentFoods(tokens, findFoods(tokens), 'prose') }
}

function scanSentence({ text, tokens, matches, absentRanges }, absentIds) {
  const phrases = matches.map((match, index) => ({
    ...excludeFromDish(match, absentIds),
    isUncertain: isImitation(tokens, match, matches[index - 1]),
    isFood:
      !isVerb(tokens, matches, index) &&
      !isNonFoodHomonym(tokens, match, matches[index - 1]) &&
      !isFigurative(tokens, match),
  }))
  const sentence = { tokens, phrases, absentRanges: [...absentRanges, ...findNegatedWords(tokens)] }
  return scanLine({ text }, [sentence], phrase => phrase.isFood)
}

/**
 * Checks prose, an idea, a suggested change or a plan title. A negated or replaced food is no violation.
 * @param {string} text
 * @param {import('./findRuleViolations').Rule[]} rules The rules in force.
 * @returns {import('./findRuleViolations').Violation[]} `lineText` is the sentence, and `location` is null.
 */
export function findTextViolations(text, rules) {
  if (rules.length === 0) return []
  const lines = splitStatements(text.replace(MARKDOWN_EMPHASIS, '')).map(analyzeSentence)
  const absentRanges = lines.flatMap(line => line.absentRanges)
  const absentIds = [...new Set(absentRanges.flatMap(range => range.foodIds ?? range.food.id))]
  return matchRules({ lines: lines.map(line => scanSentence(line, absentIds)) }, rules)
}
