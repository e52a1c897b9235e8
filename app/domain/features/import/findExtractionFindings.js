import { findFoods } from '../../foods/findFoods'
import { isKindOf } from '../../foods/foodTable'
import { isOfferedPhrase } from '../../recipe/analysis/parseIngredientLine'
import { tokenizeText } from '../../text/tokenizeText'
import { findCookedTextViolations } from '../rules/findCookedTextViolations'
import { findRuleViolations } from '../rules/findRuleViolations'
import { formatRule } from '../rules/ruleText'

/** What the model writes in place of a word or figure that it can't read in a photo. */
const UNREADABLE_MARK = '[unreadable]'
const MAX_QUOTE_LENGTH = 200
const MIN_EXCERPT_WORD_COUNT = 4

function indexSource(sourceText) {
  const tokens = tokenizeText(sourceText)
  return {
    foods: [...new Set(findFoods(tokens).map(match => match.food))],
    lemmas: new Set(tokens.map(token => token.lemma)),
    phrases: joinLemmas(tokens),
  }
}

function joinLemmas(tokens) {
  return ` ${tokens.flatMap(token => (token.type === 'word' ? token.lemma : [])).join(' ')} `
}

/** A known food has to appear by name, as a synonym or as one of its kinds. An unknown one needs its last word. */
function isInSource(source, { name, tokens, phrases }) {
  const foodMatches = phrases.filter(isOfferedPhrase)
  if (foodMatches.length === 0) {
    const lastWord = tokenizeText(name)
      .filter(token => token.type === 'word')
      .at(-1)
    return !lastWord || source.lemmas.has(lastWord.lemma)
  }
  return foodMatches.some(
    ({ food, startIndex, endIndex }) =>
      source.foods.some(sourceFood => isKindOf(sourceFood, food.id)) ||
      source.phrases.includes(joinLemmas(tokens.slice(startIndex, endIndex))),
  )
}

function findAddedIngredients(recipe, sourceText) {
  const source = indexSource(sourceText)
  return recipe.parts.flatMap((part, partIndex) =>
    part.ingredients.flatMap((ingredient, lineIndex) => {
      const { isHeading, name, text } = ingredient
      if (isHeading || isInSource(source, ingredient)) return []
      return {
        type: 'other',
        key: `other:not_in_source:${name.toLowerCase()}`,
        message: 'The original doesn’t mention this ingredient.',
        lineLabel: text,
        lineText: text,
        location: { partIndex, field: 'ingredients', lineIndex },
      }
    }),
  )
}

function findUnreadableLines(recipe) {
  return recipe.parts
    .flatMap(part => [...part.ingredients, ...part.steps])
    .filter(line => line.text.includes(UNREADABLE_MARK))
    .map(({ text, location }) => ({
      type: 'other',
      key: `other:unreadable:${text}`,
      message: 'The assistant couldn’t read part of this, and allergy checks can’t see it. Check the photo.',
      lineLabel: location.field === 'steps' ? 'A step' : text,
      lineText: text,
      location,
    }))
}

/**
 * Whether the recipe has `sentence` word for word, as it has a title or a step such as "Frost the cake". A shorter
 * sentence has to be a whole line, since "milk" is not copied by "oat milk".
 */
function isCopied(recipeLines, sentence) {
  const words = joinLemmas(tokenizeText(sentence))
  const isShort = words.trim().split(' ').length < MIN_EXCERPT_WORD_COUNT
  return recipeLines.some(line => (isShort ? line === words : line.includes(words)))
}

function findDroppedFoods(recipe, sourceText, rules) {
  const recipeLines = [
    { text: recipe.title },
    ...recipe.parts.flatMap(part => [...part.ingredients, ...part.steps]),
  ].map(line => joinLemmas(tokenizeText(line.text)))
  const recipeViolations = findRuleViolations(recipe, rules).filter(({ severity }) => severity === 'contains')
  const isInRecipe = ({ rule, sourceName }) =>
    recipeViolations.some(violation => violation.rule === rule && violation.sourceName === sourceName)
  return findCookedTextViolations(sourceText, rules)
    .filter(violation => violation.severity === 'contains' && !isInRecipe(violation))
    .filter(violation => !isCopied(recipeLines, violation.lineText))
    .map(({ rule, foodName, sourceName, lineText }) => ({
      type: 'other',
      key: `other:not_in_result:${formatRule(rule)}:${sourceName}`,
      message: `The original mentions ${foodName}, but this copy doesn’t. Check the original before you cook.`,
      lineLabel: formatRule(rule),
      lineText: lineText.length <= MAX_QUOTE_LENGTH ? lineText : foodName,
      location: null,
    }))
}

/**
 * Compares a recipe that the model extracted with its source. It reports each ingredient that the source doesn't
 * mention, each ruled-out food that the source names but the recipe lacks, and each line with an unreadable part.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {import('../audit/findings').Finding[]}
 */
export function findExtractionFindings(recipe, sourceText, rules) {
  const findingsByKey = new Map()
  const findings = [
    ...findUnreadableLines(recipe),
    ...findDroppedFoods(recipe, sourceText, rules),
    ...findAddedIngredients(recipe, sourceText),
  ]
  for (const finding of findings) {
    if (!findingsByKey.has(finding.key)) findingsByKey.set(finding.key, finding)
  }
  return [...findingsByKey.values()]
}
