import { SENSES_BY_WORD } from '../../foods/data/stepNames'
import { findFoods } from '../../foods/findFoods'
import { getFoodByName, hasTrait, isFoodName } from '../../foods/foodTable'
import { selectPresentFoods } from '../../foods/selectPresentFoods'
import { PARTICIPLE } from '../../text/grammarWords'
import { compareRanges, getTerm, getTokensAround, hasLemma, isInRange, isPlural } from '../../text/tokenQueries'
import { BY_PRODUCT_WORDS, PART_WORDS, RESULT_WORDS } from './referenceWords'
import { hasHeadWord, resolvePhrase } from './resolvePhrase'
import { findTitleKind, getResultCertainty, hasListedComponent, hasListedSource } from './results'
import { COATING_WORDS, CONTRAST_WORDS, SEASONING_WORDS } from './senseWords'
import {
  applySense,
  isCreamLayer,
  isDefinite,
  isFigurative,
  isImitation,
  isReadyMade,
  isVerb,
  listPrecedingWords,
} from './wordSenses'

/** @import { StepPhrase } from '../types' */

const SEASONING_WORD_DISTANCE = 4
/** From the end of an amount to its food: "1 tbsp of the melted butter". */
const MAX_AMOUNT_DISTANCE = 3

/** "Pepper" alone is the spice in "salt and pepper", and otherwise the listed vegetable, if there is one. */
function listSenseContexts({ isDrink, scope }, tokens, match) {
  if (isDrink) return ['drink']
  const token = tokens[match.startIndex]
  if (!SENSES_BY_WORD.has(token.lemma)) return []
  const isSeasoning =
    !isPlural(token) && hasLemma(getTokensAround(tokens, match, SEASONING_WORD_DISTANCE), SEASONING_WORDS)
  const hasVegetable = scope.linesByKeyword.get(token.lemma)?.some(line => line.food?.family === 'vegetable')
  return hasVegetable && !isSeasoning ? ['counted'] : []
}

/** Finds the words that name a line but no known food. A food name outside `foodMatches` is a tool's: "butter knife". */
function findKeywords(scope, tokens, foodMatches) {
  const matches = []
  tokens.forEach(({ lemma }, index) => {
    if (scope.linesByKeyword.has(lemma) && !isFoodName(lemma) && !foodMatches.some(match => isInRange(match, index))) {
      matches.push({ food: null, startIndex: index, endIndex: index + 1, isAmbiguous: false })
    }
  })
  return matches
}

/** Returns the amount that the step gives for `match`, or null. */
function findOwnAmount({ step, tokens }, match) {
  const wordCount = Math.min(listPrecedingWords(tokens, match).length, MAX_AMOUNT_DISTANCE)
  const nearbyTokens = tokens.slice(match.startIndex - wordCount, match.startIndex + 1)
  return step.amounts.findLast(amount => nearbyTokens.includes(step.tokens[amount.endIndex])) ?? null
}

/** Whether the food only describes the next word: "the flour mixture", "the tomato rub", "a floured board". */
function isAttributive(tokens, { endIndex }) {
  const nextWord = getTerm(tokens, endIndex)
  return (
    nextWord === 'mixture' ||
    RESULT_WORDS.has(nextWord) ||
    getFoodByName(nextWord)?.isDish ||
    PARTICIPLE.test(tokens[endIndex - 1].normalized)
  )
}

/** Drops the lines that a phrase only resembles: "the sauce" is not the soy sauce, nor "a lime wheel" the lime juice. */
function selectNamedLines(tokens, match, lines) {
  const { food, startIndex, endIndex, isAmbiguous } = match
  const nextLemma = tokens[endIndex]?.lemma
  if (isAttributive(tokens, match)) return lines.filter(line => line.keywords.has(nextLemma))
  const partWord = [tokens[endIndex - 1].lemma, nextLemma].find(word => PART_WORDS.has(word))
  const { lemma, normalized } = tokens[startIndex]
  if (endIndex - startIndex === 1) {
    if (hasTrait(food, 'seasoning'))
      return isPlural(tokens[startIndex]) ? [] : lines.filter(line => line.food?.family !== 'vegetable')
    if (BY_PRODUCT_WORDS.has(normalized)) return []
    if (RESULT_WORDS.has(lemma)) return lines.filter(line => food && line.food === food)
    if (isAmbiguous) return lines.filter(line => line.headWords.has(lemma) || !line.keywords.has(lemma))
  }
  return partWord ? lines.filter(line => line.keywords.has(partWord) || !line.food?.id.endsWith(' juice')) : lines
}

/** Whether the words of `match` end a listed name, as "milk powder" ends "coconut milk powder". */
function isNameEnding(scope, tokens, { startIndex, endIndex, candidates }) {
  if (endIndex - startIndex === 1) return hasHeadWord(scope, tokens[startIndex].lemma)
  const phraseTokens = tokens.slice(startIndex, endIndex)
  return candidates.some(({ nameTokens }) =>
    phraseTokens.every(({ lemma }, index) => nameTokens.at(index - phraseTokens.length)?.lemma === lemma),
  )
}

/** Whether a reference says no more than its line does. "The walnuts" says more than "1 cup nuts". */
function isImpliedByList(scope, tokens, match) {
  if (scope.linesByLineageId.has(match.food.id) || match.isAmbiguous) return true
  return isDefinite(tokens, match) && (isNameEnding(scope, tokens, match) || hasListedSource(scope, match.food))
}

/** Whether a surface may be coated with the ordinary food, not its listed substitute: "a floured board". */
function isUnlistedCoating(tokens, phrase) {
  const isSubstitute = ({ food, excludedIds }) => food.hasNominalParent || excludedIds !== undefined
  if (!hasTrait(phrase.food, 'panCoating') || isSubstitute(phrase) || !hasLemma(tokens, COATING_WORDS)) return false
  if (isDefinite(tokens, phrase) && !isAttributive(tokens, phrase)) return false
  return phrase.candidates.every(line => line.phrases.some(isSubstitute) && !hasLemma(line.tokens, COATING_WORDS))
}

function classifyListedPhrase({ scope, results }, tokens, phrase) {
  if (!phrase.food) return { role: phrase.lines.length > 0 ? 'reference' : 'mention' }
  // In a recipe for bread, "the bread" is not the bread flour.
  if (
    results.statedIds.has(phrase.food.id) &&
    !phrase.lines.some(line => line.headWords.has(tokens[phrase.endIndex - 1].lemma)) &&
    !scope.linesByLineageId.has(phrase.food.id)
  )
    return { role: 'result', lines: [] }
  const isContrasted = CONTRAST_WORDS.has(getTerm(tokens, phrase.startIndex - 1))
  const isImplied = !isContrasted && isImpliedByList(scope, tokens, phrase)
  // With only peanut butter listed, "the butter" is that line, but "grease with butter" adds a food.
  if (!isImplied && phrase.food.family === 'dairy' && !phrase.lines.some(line => line.food?.family === 'dairy')) {
    return { role: 'addition', lines: [] }
  }
  // "Top with pepperoni" probably means the listed beef pepperoni.
  const isUncertain =
    phrase.isUncertain ||
    (!isImplied && !isContrasted && isNameEnding(scope, tokens, phrase)) ||
    isUnlistedCoating(tokens, phrase)
  return { role: phrase.lines.length > 0 ? 'reference' : 'result', isMoreSpecific: !isImplied, isUncertain }
}

function classifyUnlistedPhrase(context, tokens, phrase) {
  const titleKind = phrase.isAmbiguous && findTitleKind(context, phrase.food)
  if (titleKind) return { role: 'addition', food: titleKind, isUncertain: true }
  if (context.scope.linesByLineageId.has('coconut milk') && isCreamLayer(tokens, phrase)) {
    return { role: 'result', isUncertain: true }
  }
  const certainty = isReadyMade(tokens, phrase) ? null : getResultCertainty(context, tokens, phrase)
  if (certainty === 'certain') return { role: 'result' }
  const isMeasuredIn = phrase.amount !== null && !hasListedComponent(context.scope, phrase.food)
  return certainty === null || isMeasuredIn ? { role: 'addition' } : { role: 'result', isUncertain: true }
}

/** Lines of other parts count only where the sentence's own part has none. */
function resolveMatch({ scope, partScopes }, { tokens, location }, { food, startIndex, endIndex }) {
  const phraseTokens = tokens.slice(startIndex, endIndex)
  const resolution = resolvePhrase(partScopes[location.partIndex], food, phraseTokens)
  return resolution.candidates.length > 0 ? resolution : resolvePhrase(scope, food, phraseTokens)
}

function createPhrase(context, sentence, match, { isMention = false, isUncertain = false } = {}) {
  const { tokens } = sentence
  const { food, startIndex, endIndex, isAmbiguous, excludedIds } = match
  const { lines, candidates } = resolveMatch(context, sentence, match)
  const phrase = {
    food,
    startIndex,
    endIndex,
    isAmbiguous,
    excludedIds,
    role: 'mention',
    isUncertain,
    isMoreSpecific: false,
    isChoice: false,
    isPortion: false,
    amount: sentence.step.amounts.length > 0 ? findOwnAmount(sentence, match) : null,
    lines: isMention || sentence.step.isLabel ? [] : selectNamedLines(tokens, match, lines),
    candidates,
  }
  if (isMention) return phrase
  const classifyPhrase = candidates.length > 0 ? classifyListedPhrase : classifyUnlistedPhrase
  return Object.assign(phrase, classifyPhrase(context, tokens, phrase))
}

/** Finds the foods of a sentence. `absentRanges` also has the food names that are verbs: "cream the butter". */
export function findSentenceFoods(tokens) {
  const foodMatches = findFoods(tokens)
  const verbs = foodMatches.filter((match, index) => isVerb(tokens, foodMatches, index))
  const nouns = foodMatches.filter(match => !verbs.includes(match))
  const { matches, absentRanges } = selectPresentFoods(tokens, nouns, 'step')
  return { matches, negatedMatches: absentRanges.filter(range => range.food), absentRanges: absentRanges.concat(verbs) }
}

/**
 * Gives each food phrase of `sentence` its role. A reference still has every line that matches its name.
 * @returns {StepPhrase[]} In text order.
 */
export function findStepPhrases(context, sentence) {
  const { tokens, matches, negatedMatches, absentRanges } = sentence
  const foodPhrases = matches.map((match, index) =>
    createPhrase(context, sentence, applySense(tokens, match, listSenseContexts(context, tokens, match)), {
      isMention: isFigurative(tokens, match),
      isUncertain: isImitation(tokens, match, matches[index - 1]),
    }),
  )
  const negatedPhrases = negatedMatches.map(match => createPhrase(context, sentence, match, { isMention: true }))
  const keywords = findKeywords(context.scope, tokens, matches.concat(absentRanges))
  return foodPhrases
    .concat(
      negatedPhrases,
      keywords.map(match => createPhrase(context, sentence, match)),
    )
    .sort(compareRanges)
}
