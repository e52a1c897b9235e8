import { groupItems } from '../../../lib/collections'
import { hasTrait } from '../../foods/foodTable'
import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { parseRecipe } from '../../recipe/parseRecipe'
import { listIngredients } from '../../recipe/parts'
import { selectNegatedRanges } from '../../text/negation'
import { addMeatWithDairy } from './conditions/meatWithDairy'
import { findUncookedFoods } from './conditions/uncookedFoods'
import { findMentions } from './prose/findMentions'
import { markDisputedPhrases } from './prose/markDisputedPhrases'
import { scanSentences } from './prose/matchText'
import { scanHeadings } from './scanHeadings'
import { scanIngredient, scanLine } from './scanLine'

/** @typedef {{ lines: import('./scanLine').ScannedLine[] }} FoodScan */

/** A listed ingredient is reported on its own line, so a step counts only for what it may add. */
function mayAddFood({ role, isUncertain, isMoreSpecific }) {
  return role === 'addition' || (role !== 'mention' && (isUncertain || isMoreSpecific))
}

function isUnlistedFood(phrase) {
  return mayAddFood(phrase) && !hasTrait(phrase.food, 'assumed')
}

/** The summary describes the steps, so it is analysed as one more of them. */
function scanTechniqueSummary({ title, kind, parts, techniqueSummary }) {
  const listTexts = field => parts.flatMap(part => part[field].map(line => line.text))
  const steps = [...listTexts('steps'), techniqueSummary]
  const { sentences } = parseRecipe({
    title,
    kind,
    parts: [{ name: '', ingredients: listTexts('ingredients'), steps }],
  })
  const summarySentences = sentences.filter(({ location }) => location.lineIndex === steps.length - 1)
  const replacedPhrases = summarySentences.flatMap(({ tokens, phrases }) => selectNegatedRanges(tokens, phrases, true))
  return scanLine(
    { text: techniqueSummary },
    summarySentences,
    phrase => mayAddFood(phrase) && !replacedPhrases.includes(phrase),
  )
}

function scanIngredientsAndSteps(recipe) {
  const ingredients = listIngredients(recipe)
  const antecedents = ingredients.filter(line => line.food)
  const sentences = recipe.sentences.map(sentence => markDisputedPhrases(sentence, isUnlistedFood))
  const sentencesByStep = groupItems(sentences, sentence => sentence.step)
  const lines = [
    ...ingredients.map(scanIngredient),
    ...sentencesByStep.map(group => scanLine(group[0].step, group, mayAddFood, antecedents)),
  ]
  for (const { location, food } of findUncookedFoods(recipe)) {
    lines.find(line => line.location === location).foods.push(food)
  }
  return lines
}

/** A note may suggest a food or only talk about it, so any that it does not negate is a mention. */
function scanNotes({ description, authorNotes }) {
  const sentences = [description, authorNotes].flatMap(text => (text ? findMentions(text) : []))
  const mentions = sentences.flatMap(sentence => sentence.mentions).filter(mention => !mention.isNegated)
  return scanSentences(sentences, mentions).map(line => ({ ...line, isAdvisory: true }))
}

/**
 * Lists the foods in every text of a recipe. The result is JSON-serialisable and independent of any rule, and is
 * valid until LEXICON_VERSION changes.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {FoodScan}
 */
export function scanRecipeFoods(recipe) {
  const dishLines = [
    ...scanIngredientsAndSteps(recipe),
    ...(recipe.techniqueSummary ? [scanTechniqueSummary(recipe)] : []),
  ]
  const dishFoods = dishLines.flatMap(line => line.foods)
  const substitutions = (recipe.substitutionLadder ?? []).flatMap(entry => entry.options)
  const substitutionLines = substitutions.map(text => scanIngredient(parseIngredientLine(text)))
  return {
    lines: [
      ...addMeatWithDairy([...dishLines, ...substitutionLines], dishFoods),
      ...scanHeadings(recipe),
      ...scanNotes(recipe),
    ],
  }
}
