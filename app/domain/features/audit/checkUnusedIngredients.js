import { EQUIPMENT_NOUNS } from '../../parsing/amounts/amountWords'
import { indexIngredients } from '../../recipe/analysis/indexIngredients'
import { buildPhraseIndex, hasPhrase } from '../../text/findPhrases'
import { hasLemma } from '../../text/tokenQueries'
import { createGroupMatcher } from './createGroupMatcher'
import {
  FAMILIES_BY_GROUP_WORD,
  OPTIONAL_LINE_PHRASES,
  OPTIONAL_SECTION_WORDS,
  SUPPLY_NOUNS,
  TO_TASTE_FAMILIES,
} from './words/unusedWords'

/** In a part with this many measured lines, a line with no amount is added to taste. */
const MIN_MEASURED_LINE_COUNT = 4

const optionalLineIndex = buildPhraseIndex([[OPTIONAL_LINE_PHRASES]])

/** A group word such as "herbs" names only a line that has that word. `createGroupMatcher` judges the others. */
function listNamedEntries([{ candidates }, { normalized, lemma }]) {
  return FAMILIES_BY_GROUP_WORD.has(normalized) ? candidates.filter(entry => entry.keywords.has(lemma)) : candidates
}

function collectMentionedEntries(sentences) {
  const firstTokenByResolution = new Map(
    sentences.flatMap(({ tokens, references }) =>
      references.map(({ resolution, startIndex }) => [resolution, tokens[startIndex]]),
    ),
  )
  return new Set([...firstTokenByResolution].flatMap(listNamedEntries))
}

/** In "2 cups flour, plus more for dusting" or "2 cups flour, or as needed", only an extra amount is optional. */
function isOptional({ ingredient: { tokens }, sectionWords }) {
  const extraIndex = tokens.findIndex(
    ({ lemma }, index) =>
      ['plus', 'more'].includes(lemma) || (lemma === 'or' && tokens[index + 1]?.normalized === 'as'),
  )
  const mainTokens = extraIndex === -1 ? tokens : tokens.slice(0, extraIndex)
  const isMarked = hasPhrase(optionalLineIndex, mainTokens) || tokens.some(token => token.lemma === 'optional')
  return isMarked || sectionWords.some(word => OPTIONAL_SECTION_WORDS.has(word))
}

/** Authors also list their pans, skewers and paper. */
function isIngredient({ food, keywords, ingredient: { tokens } }) {
  return keywords.size > 0 && (food !== null || !(hasLemma(tokens, EQUIPMENT_NOUNS) || hasLemma(tokens, SUPPLY_NOUNS)))
}

function hasAmount({ ingredient }) {
  return ingredient.quantity !== null
}

function listCheckedEntries(entries) {
  const measuredEntries = entries.filter(hasAmount)
  if (measuredEntries.length >= MIN_MEASURED_LINE_COUNT) return measuredEntries
  return entries.filter(entry => hasAmount(entry) || (entry.food && !TO_TASTE_FAMILIES.has(entry.food.family)))
}

function createFinding({ ingredient, location, food, keywords }) {
  const name = /\p{L}/u.test(ingredient.name) ? ingredient.name : food.id
  return {
    type: 'unused_ingredient',
    key: `unused_ingredient:${food?.id ?? [...keywords].sort().join(' ')}`,
    message: `No step mentions the ${name}.`,
    lineLabel: ingredient.text.trim(),
    lineText: ingredient.text,
    location,
  }
}

/** Reports each ingredient line that no step names, alone or as one of a group. */
export function checkUnusedIngredients(recipe, sentences) {
  const mentionedEntries = collectMentionedEntries(sentences)
  return indexIngredients(recipe).partScopes.flatMap(({ entries }, partIndex) => {
    const unmentionedEntries = listCheckedEntries(entries).filter(
      entry => !mentionedEntries.has(entry) && isIngredient(entry) && !isOptional(entry),
    )
    if (unmentionedEntries.length === 0) return []
    const partSentences = sentences.filter(sentence => sentence.location.partIndex === partIndex)
    const isInGroup = createGroupMatcher(entries, partSentences, mentionedEntries)
    return unmentionedEntries.filter(entry => !isInGroup(entry)).map(createFinding)
  })
}
