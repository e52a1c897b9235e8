import { SENSES_BY_WORD } from '../../foods/data/stepNames'
import { getFood, hasTrait, isFoodName, matchFoodName } from '../../foods/foodTable'
import { buildPhraseIndex } from '../../text/findPhrases'
import { VERB_PREFIXES } from '../../text/grammarWords'
import { singularizeWord } from '../../text/inflection'
import { DETERMINER_WORDS } from '../../text/negationWords'
import { matchPhrase, skipHyphen } from '../../text/phraseIndex'
import { getPreviousTerm, getTerm, getTermsBefore, isPlural, isSentenceEnd, skipTerms } from '../../text/tokenQueries'
import { ALTERNATIVE_FILLERS, DISCARD_WORDS, PURPOSE_DISHES, PURPOSE_WORDS } from './lineWords'
import {
  CASE_SENSITIVE_BRANDS,
  COLOR_WORDS,
  CONJUNCTIONS,
  DEFINITE_WORDS,
  FOOD_VERBS,
  HABIT_ADVERBS,
  IMITATION_SUFFIXES,
  IMITATION_TRAIT_PAIRS,
  LAYER_WORDS,
  LIKENESS_WORDS,
  NON_COMPARING_WORDS,
  OBJECT_WORDS,
  PACKAGE_WORDS,
  QUOTATION_MARKS,
  RARE_FOOD_VERBS,
  READY_MADE_WORDS,
  SERVING_PREPOSITIONS,
  SERVING_VERBS,
  SIDE_DISH_PHRASES,
  TOOL_NAMES,
  TOPPING_VERBS,
  VERB_HOMONYMS,
} from './senseWords'

const MAX_CONTEXT_WORD_COUNT = 4
/** From the preposition to the last item of "with rice or some warm flatbread". */
const MAX_ACCOMPANIMENT_DISTANCE = 6

const sideDishIndex = buildPhraseIndex([[SIDE_DISH_PHRASES]])

/** Lists the few words before `match` in its own phrase, nearest first. */
export function listPrecedingWords(tokens, { startIndex }) {
  const words = []
  for (let index = startIndex - 1; index >= 0 && words.length < MAX_CONTEXT_WORD_COUNT; index--) {
    if (tokens[index].type !== 'word' || CONJUNCTIONS.has(tokens[index].normalized)) break
    words.push(tokens[index].normalized)
  }
  return words
}

/** Whether a verb's object starts at token `index`. "Cream butter" has one, but "Cream sauce" is a dish. */
function hasObject(tokens, nextMatch, index) {
  const isFood = nextMatch?.startIndex === index && !nextMatch.isAmbiguous && !nextMatch.food.isDish
  return isFood || OBJECT_WORDS.has(getTerm(tokens, index))
}

function opensClause(token) {
  return token?.type !== 'word' || VERB_PREFIXES.has(token.lemma) || token.lemma === 'to' || token.lemma === 'you'
}

/** Whether `matches[index]` is a verb at the start of a clause: "cream the butter", "and toast until golden". */
export function isVerb(tokens, matches, index) {
  const { startIndex, endIndex } = matches[index]
  const word = tokens[startIndex].normalized
  const previousToken = tokens[startIndex - 1]
  if (endIndex - startIndex > 1 || !opensClause(previousToken)) return false
  const nextWord = getTerm(tokens, endIndex)
  if (VERB_HOMONYMS.has(word)) {
    if (isSideDish(tokens, matches[index])) return false
    const isListItem =
      nextWord === ',' || nextWord === 'and' || (nextWord === '' && isAccompaniment(tokens, matches[index]))
    return startIndex === 0 || !isListItem
  }
  if (!FOOD_VERBS.has(word)) return false
  // In "beat the eggs and cream together", it ends a list of foods.
  if (nextWord === 'together') {
    const precedesObject =
      tokens[endIndex + 1]?.type === 'number' || hasObject(tokens, matches[index + 1], endIndex + 1)
    return precedesObject || previousToken?.normalized !== 'and'
  }
  return RARE_FOOD_VERBS.has(word) ? OBJECT_WORDS.has(nextWord) : hasObject(tokens, matches[index + 1], endIndex)
}

/** Finds "and toast on the side", but neither "the sauce on the side" nor "toast on the side of the grill". */
export function isSideDish(tokens, match) {
  const suffix = matchPhrase(sideDishIndex, tokens, match.endIndex)
  if (!suffix || tokens[suffix.endIndex]?.type === 'word') return false
  return !listPrecedingWords(tokens, match).some(word => DEFINITE_WORDS.has(word))
}

/** Whether `match` is a separate food to serve the dish with: "serve on toast", but not "serve over the cake". */
export function isAccompaniment(tokens, match) {
  if (isSideDish(tokens, match)) return true
  let hasPreposition = false
  for (let index = match.startIndex - 1; index >= 0 && !isSentenceEnd(tokens, index); index--) {
    const word = tokens[index].normalized
    // A dish after "top with" is usually the recipe's own frosting or batter.
    if (SERVING_VERBS.has(word) || (TOPPING_VERBS.has(word) && !match.food.isDish)) return hasPreposition
    if (hasPreposition) continue
    if (DEFINITE_WORDS.has(word) || match.startIndex - index > MAX_ACCOMPANIMENT_DISTANCE) return false
    hasPreposition = SERVING_PREPOSITIONS.has(word)
  }
  return false
}

/** Whether `match` follows "the" or the like, and so is something that the reader already has. */
export function isDefinite(tokens, match) {
  return DEFINITE_WORDS.has(tokens[match.startIndex - 1]?.normalized)
}

/**
 * Whether `match`, in an ingredient line, is part of a note rather than something to buy: "sugar, for the crust",
 * "cauliflower, cut into steaks", "kale, ribs removed".
 */
export function isInNote(tokens, match) {
  const words = listPrecedingWords(tokens, match)
  if (words.some(word => PURPOSE_WORDS.has(word))) return !words.some(word => SERVING_VERBS.has(word))
  if (match.food.id !== 'rib') return false
  const nextTokens = tokens.slice(match.endIndex, match.endIndex + MAX_CONTEXT_WORD_COUNT)
  const discardIndex = nextTokens.findIndex(token => token.type !== 'word' || DISCARD_WORDS.has(token.normalized))
  return nextTokens[discardIndex]?.type === 'word'
}

/** Whether `match` only says what the next food is for: "pie apples", "pizza cheese". */
export function isPurposeModifier(tokens, { startIndex, endIndex }, nextMatch) {
  const isSingleWord = nextMatch?.startIndex === endIndex && endIndex - startIndex === 1
  return isSingleWord && PURPOSE_DISHES.has(tokens[startIndex].normalized) && hasTrait(nextMatch.food, 'filling')
}

/** Whether the product may lack what its name usually has: "egg substitute", "almond flour crackers". */
export function isImitation(tokens, { food, startIndex, endIndex }, previousMatch) {
  if (IMITATION_SUFFIXES.has(tokens[skipHyphen(tokens, endIndex)]?.lemma)) return true
  if (CASE_SENSITIVE_BRANDS.has(`${tokens[endIndex - 2]?.text} ${tokens[endIndex - 1].text}`)) return true
  if (previousMatch?.endIndex !== startIndex) return false
  if (previousMatch.food?.family === 'flour' && hasTrait(food, 'flourProduct')) return true
  // In "almond ricotta cake" and the unpunctuated "almonds butter and sugar", both foods are ingredients.
  if (matchFoodName(tokens, endIndex) || isPlural(tokens[startIndex - 1])) return false
  return IMITATION_TRAIT_PAIRS.some(([first, second]) => hasTrait(previousMatch.food, first) && hasTrait(food, second))
}

/** Whether `match` may be the cream that sets on coconut milk. In "and the cream" it is another ingredient. */
export function isCreamLayer(tokens, match) {
  if (match.food.id !== 'cream' && match.food.id !== 'whipped cream') return false
  if (LAYER_WORDS.has(getTerm(tokens, match.endIndex))) return true
  return listPrecedingWords(tokens, match).includes('the') && !CONJUNCTIONS.has(getTerm(tokens, match.startIndex - 2))
}

/** Whether `match` is a meat dish that is made from the plant food before it: "lentil bolognese", "tofu steaks". */
export function isMeatless(tokens, match, previousMatch) {
  if (!match.food || !hasTrait(previousMatch?.food, 'meatSubstitute')) return false
  if (isQuoted(tokens, match)) return previousMatch.endIndex === match.startIndex - 1
  // Only the plural, since "lentil steak pie" has beef.
  const isImitable = hasTrait(match.food, 'imitable') || getTerm(tokens, match.startIndex) === 'steaks'
  return isImitable && previousMatch.endIndex === match.startIndex
}

export function isQuoted(tokens, { startIndex, endIndex }) {
  return QUOTATION_MARKS.has(getTerm(tokens, startIndex - 1)) && QUOTATION_MARKS.has(getTerm(tokens, endIndex))
}

/** Whether the single word at `index` is offered in place of an earlier food: "or regular)". */
export function isAlternative(tokens, index) {
  const nextToken = tokens[skipHyphen(tokens, index + 1)]
  return getPreviousTerm(tokens, index, ALTERNATIVE_FILLERS) === 'or' && nextToken?.normalized !== 'free'
}

/** Whether `match` is the standard of a comparison: "milder than soy sauce", "as smooth as cream", "as wine would". */
function isCompared(tokens, { startIndex, endIndex }) {
  const verbIndex = skipTerms(tokens, endIndex, HABIT_ADVERBS)
  if (getTerm(tokens, verbIndex) === 'would') {
    const isHabit = verbIndex > endIndex || HABIT_ADVERBS.has(getTerm(tokens, verbIndex + 1))
    if (isHabit || tokens[verbIndex + 1]?.type !== 'word') return true
  }
  let index = startIndex - 1
  while (DETERMINER_WORDS.has(getTerm(tokens, index))) index--
  const [word, earlierWord] = [getTerm(tokens, index), getTerm(tokens, index - 1)]
  const earlierWords = listPrecedingWords(tokens, { startIndex: index - 1 })
  if (word === 'like') return LIKENESS_WORDS.has(tokens[index - 1]?.lemma) && !earlierWords[0]?.endsWith('thing')
  if (word === 'as') return earlierWords[0] === 'as' && !NON_COMPARING_WORDS.has(earlierWord)
  if (word !== 'than' || getTermsBefore(tokens, index).includes('nothing')) return false
  if (earlierWord.endsWith('er') && !isFoodName(earlierWord)) return earlierWord !== 'other' && earlierWord !== 'rather'
  return !isFoodName(earlierWord) && earlierWords.some(other => other === 'more' || other === 'less')
}

/** Whether `match` is a colour, a tool or the standard of a comparison. */
export function isFigurative(tokens, match) {
  if (isCompared(tokens, match)) return true
  const [previousWord] = listPrecedingWords(tokens, match)
  const nextIndex = skipHyphen(tokens, match.endIndex)
  const nextWord = getTerm(tokens, nextIndex)
  const hasArticle = previousWord === 'a' || previousWord === 'an'
  if (hasArticle && TOOL_NAMES.has(`${tokens[match.startIndex].normalized} ${nextWord}`)) return true
  // In "let the butter brown" and "until almonds brown", the last word is a verb.
  if (!COLOR_WORDS.has(nextWord) || isPlural(tokens[match.endIndex - 1]) || isDefinite(tokens, match)) return false
  return previousWord !== 'let' && !matchFoodName(tokens, nextIndex)
}

export function isReadyMade(tokens, match) {
  return listPrecedingWords(tokens, match).some(
    (word, index, words) =>
      READY_MADE_WORDS.has(word) || (word === 'of' && PACKAGE_WORDS.has(singularizeWord(words[index + 1] ?? ''))),
  )
}

/** @param {('drink' | 'counted' | 'spooned')[]} contexts Those of SENSES_BY_WORD that hold for `match`. */
export function applySense(tokens, match, contexts) {
  const senses = match.endIndex - match.startIndex === 1 && SENSES_BY_WORD.get(tokens[match.startIndex].lemma)
  const context = senses && contexts.find(name => name in senses)
  return context ? { ...match, food: getFood(senses[context]) } : match
}
