import { findFoods, getFoodLineage } from '../lexicon/findFoods'
import { tokenizeText } from '../text/tokenizeText'
import { hasWord } from './analyzeSteps'
import { PREPARED_FAMILIES, RESULT_VERBS } from './auditWords'

const MAX_LABEL_TOKEN_COUNT = 6
const RESULT_VERB_DISTANCE = 3

/** Returns the tokens of a heading that is written as a step or at the start of one: "For the pesto: blend…". */
export function getStepLabel({ tokens, isHeading }) {
  if (isHeading) return tokens
  const colonIndex = tokens.slice(0, MAX_LABEL_TOKEN_COUNT + 1).findIndex(token => token.text === ':')
  return tokens.slice(0, Math.max(0, colonIndex))
}

function isPrepared(food) {
  return food.isDish || food.isSubstitute || PREPARED_FAMILIES.has(food.family)
}

function listNamedResults(recipe) {
  const names = [recipe.title, ...recipe.parts.map(part => part.name)].map(name => tokenizeText(name ?? ''))
  const headings = recipe.parts.flatMap(part => [
    ...part.ingredients.filter(line => line.isHeading).map(line => line.tokens),
    ...part.steps.map(getStepLabel),
  ])
  return [...names, ...headings].flatMap(tokens => findFoods(tokens).map(match => match.food)).filter(isPrepared)
}

function listStatedResults({ tokens, references }) {
  return references
    .filter(({ food, startIndex }) => {
      const previousTokens = tokens.slice(Math.max(0, startIndex - RESULT_VERB_DISTANCE), startIndex)
      const isPurpose = tokens[0].lemma === 'for' && startIndex <= RESULT_VERB_DISTANCE
      return (
        food &&
        previousTokens.every(token => token.type === 'word') &&
        (isPurpose || hasWord(previousTokens, RESULT_VERBS))
      )
    })
    .map(reference => reference.food)
}

/** Returns the ids of the foods that the recipe makes, going by its title, its headings and "make the…". */
export function findRecipeResults(recipe, sentences) {
  const foods = [...listNamedResults(recipe), ...sentences.flatMap(listStatedResults)]
  return new Set(foods.flatMap(getFoodLineage).map(food => food.id))
}
