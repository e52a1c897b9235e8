import { hasTrait } from '../../foods/foodTable'
import { EQUIPMENT_NOUNS } from '../../parsing/amounts/amountWords'
import { listPartIngredients } from '../../recipe/parts'
import { buildPhraseIndex, hasPhrase } from '../../text/findPhrases'
import { hasLemma } from '../../text/tokenQueries'
import { createGroupMatcher } from './createGroupMatcher'
import {
  FAMILIES_BY_GROUP_WORD,
  OPTIONAL_LINE_PHRASES,
  OPTIONAL_SECTION_WORDS,
  SUPPLY_NOUNS,
} from './words/unusedWords'

/** In a part with this many measured lines, a line with no amount is added to taste. */
const MIN_MEASURED_LINE_COUNT = 4

const optionalLineIndex = buildPhraseIndex([[OPTIONAL_LINE_PHRASES]])

/** A group word such as "herbs" names only a line that has that word. `createGroupMatcher` judges the others. */
function listNamedLines([candidates, { normalized, lemma }]) {
  return FAMILIES_BY_GROUP_WORD.has(normalized) ? candidates.filter(line => line.keywords.has(lemma)) : candidates
}

function collectMentionedLines(sentences) {
  // Equal phrases share one array of candidates, so each is read once.
  const firstTokenByCandidates = new Map(
    sentences.flatMap(({ tokens, phrases }) =>
      phrases.map(({ candidates, startIndex }) => [candidates, tokens[startIndex]]),
    ),
  )
  return new Set([...firstTokenByCandidates].flatMap(listNamedLines))
}

/** In "2 cups flour, plus more for dusting" or "2 cups flour, or as needed", only an extra amount is optional. */
function isOptional({ tokens, sectionWords }) {
  const extraIndex = tokens.findIndex(
    ({ lemma }, index) =>
      ['plus', 'more'].includes(lemma) || (lemma === 'or' && tokens[index + 1]?.normalized === 'as'),
  )
  const mainTokens = extraIndex === -1 ? tokens : tokens.slice(0, extraIndex)
  const isMarked = hasPhrase(optionalLineIndex, mainTokens) || tokens.some(token => token.lemma === 'optional')
  return isMarked || sectionWords.some(word => OPTIONAL_SECTION_WORDS.has(word))
}

/** Authors also list their pans, skewers and paper. */
function isIngredient({ food, keywords, tokens }) {
  return keywords.size > 0 && (food !== null || !(hasLemma(tokens, EQUIPMENT_NOUNS) || hasLemma(tokens, SUPPLY_NOUNS)))
}

function hasAmount({ quantity }) {
  return quantity !== null
}

function listCheckedLines(lines) {
  const measuredLines = lines.filter(hasAmount)
  if (measuredLines.length >= MIN_MEASURED_LINE_COUNT) return measuredLines
  return lines.filter(line => hasAmount(line) || (line.food && !hasTrait(line.food, 'addedToTaste')))
}

function createFinding(ingredient) {
  const { location, food, keywords } = ingredient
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
export function checkUnusedIngredients({ parts, sentences }) {
  const mentionedLines = collectMentionedLines(sentences)
  return parts.flatMap((part, partIndex) => {
    const lines = listPartIngredients(part)
    const unmentionedLines = listCheckedLines(lines).filter(
      line => !mentionedLines.has(line) && isIngredient(line) && !isOptional(line),
    )
    if (unmentionedLines.length === 0) return []
    const partSentences = sentences.filter(sentence => sentence.location.partIndex === partIndex)
    const isInGroup = createGroupMatcher(lines, partSentences, mentionedLines)
    return unmentionedLines.filter(line => !isInGroup(line)).map(createFinding)
  })
}
