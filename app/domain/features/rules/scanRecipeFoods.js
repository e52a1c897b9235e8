import { groupItems } from '../../../lib/collections'
import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { parseRecipe } from '../../recipe/parseRecipe'
import { listIngredients } from '../../recipe/parts'
import { selectNegatedRanges } from '../../text/negation'
import { scanIngredient, scanLine } from './scanLine'

/** @typedef {{ lines: import('./scanLine').ScannedLine[] }} FoodScan */

/** A listed ingredient is reported on its own line, so a step counts only for what it may add. */
function mayAddFood({ role, isUncertain, isMoreSpecific }) {
  return role === 'addition' || (role !== 'mention' && (isUncertain || isMoreSpecific))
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

/**
 * Lists the foods in a recipe's ingredients, steps, technique summary and substitutions. The result is
 * JSON-serialisable and independent of any rule, and is valid until LEXICON_VERSION changes.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {FoodScan}
 */
export function scanRecipeFoods(recipe) {
  const sentencesByStep = groupItems(recipe.sentences, sentence => sentence.step)
  const substitutions = (recipe.substitutionLadder ?? []).flatMap(entry => entry.options)
  return {
    lines: [
      ...listIngredients(recipe).map(scanIngredient),
      ...sentencesByStep.map(sentences => scanLine(sentences[0].step, sentences, mayAddFood)),
      ...(recipe.techniqueSummary ? [scanTechniqueSummary(recipe)] : []),
      ...substitutions.map(text => scanIngredient(parseIngredientLine(text))),
    ],
  }
}
