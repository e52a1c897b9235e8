// Replies in a conversation about `context.recipe`. Each function returns undefined for a message of another kind.

import { createChangeOutput, formatChange, parseChanges } from '../changes.mjs'
import { getIngredientName, listIngredients, listSteps } from '../recipeLines.mjs'
import { isTextAllowed } from '../rules.mjs'
import { containsPhrase, formatList, joinParagraphs } from '../text.mjs'
import { SUBSTITUTION_NOTES } from './substitutionNotes.mjs'

const AGREEMENT_PATTERN = /^(?:yes|yep|yeah|ok|okay|sure|do (?:it|that)|go ahead|sounds good|let.s do)\b/i
const QUESTION_PATTERN = /\?|^(?:can|could|would|will|should|what|how|is|i.m out|i don.t)\b/i
const SCALING_PATTERN = /\bscal(?:e|ing)\b|\b(?:double|halve) (?:it|this|the recipe)\b|\bfor \d+ (?:people|servings)/i
const SUGGESTION_PATTERN = /(?<=I suggest: \*\*).+?(?=\*\*)/g

const formatSuggestion = changeText => `I suggest: **${changeText}**.`

function getSubstitutionNote(food) {
  const note = SUBSTITUTION_NOTES.find(({ foods }) => foods.some(name => containsPhrase(food, name)))
  return note ?? SUBSTITUTION_NOTES.at(-1)
}

function agreeChanges(changeTexts, { changes }) {
  const agreedChanges = changeTexts.filter(changeText => !changes.includes(changeText))
  if (agreedChanges.length === 0) return { text: "That's already on the list. Tap **Rebuild** when you're ready." }
  return {
    text: joinParagraphs('Added to the list:', formatList(agreedChanges), 'Nothing changes until you tap **Rebuild**.'),
    agreedChanges: agreedChanges.map(createChangeOutput),
  }
}

function suggestChanges(changes) {
  const { role, effects } = getSubstitutionNote(changes[0].food)
  const suggestedChanges = changes.map(formatChange)
  return {
    text: joinParagraphs(`That works. ${role}`, formatList(effects), ...suggestedChanges.map(formatSuggestion)),
    suggestedChanges: suggestedChanges.map(createChangeOutput),
  }
}

function addDefaultReplacement(change) {
  if (change.type !== 'replace' || change.replacement) return change
  const { replacement } = getSubstitutionNote(change.food)
  return replacement ? { ...change, replacement } : { ...change, type: 'remove' }
}

function answerChange({ input, rules, context }) {
  const changes = parseChanges(input).map(addDefaultReplacement)
  if (changes.length === 0) return undefined

  const addedFoods = changes.map(({ type, food, replacement }) => (type === 'add' ? food : replacement))
  const excludedFood = addedFoods.find(food => food && !isTextAllowed(food, rules))
  if (excludedFood) {
    return { text: `I'd leave the ${excludedFood} out: that breaks one of your rules, which live in **Preferences**.` }
  }
  return QUESTION_PATTERN.test(input) ? suggestChanges(changes) : agreeChanges(changes.map(formatChange), context)
}

function answerAgreement({ input, context }) {
  if (!AGREEMENT_PATTERN.test(input)) return undefined
  const suggestions = context.messages.findLast(({ role }) => role === 'assistant')?.text.match(SUGGESTION_PATTERN)
  return suggestions ? agreeChanges(suggestions, context) : { text: "Tell me what you'd like to change first." }
}

function answerCheck({ input, context: { recipe } }) {
  if (!containsPhrase(input, 'check')) return undefined

  const stepText = listSteps(recipe).join('\n')
  const unusedFoods = listIngredients(recipe)
    .map(getIngredientName)
    .filter(name => !name.split(' ').some(word => containsPhrase(stepText, word)))
  const suggestedChanges = unusedFoods.map(food => formatChange({ type: 'remove', food }))
  const usage = unusedFoods.length > 0 ? `no step uses the ${unusedFoods.join(' or the ')}.` : 'every one is used.'
  const notes = [
    `**Ingredients:** ${usage}`,
    '**Timing:** start checking a little early, and trust your eyes over the clock.',
    '**Seasoning:** taste once more just before serving.',
  ]
  return {
    text: joinParagraphs(
      `I read through **${recipe.title}**.`,
      formatList(notes),
      ...suggestedChanges.map(formatSuggestion),
    ),
    suggestedChanges: suggestedChanges.map(createChangeOutput),
  }
}

function answerScaling({ input, context: { recipe } }) {
  if (!SCALING_PATTERN.test(input)) return undefined

  const notes = [
    '**Pan:** keep the food at the same depth, and brown in batches.',
    '**Time:** it follows thickness, so check at the written time first.',
    '**Salt and chile:** when scaling up, start with three quarters and taste.',
  ]
  const summary = `This is written for **${recipe.servings}**. The servings control does the amounts, but not these:`
  return { text: joinParagraphs(summary, formatList(notes)) }
}

export function answerAboutRecipe(request) {
  return answerScaling(request) ?? answerCheck(request) ?? answerChange(request) ?? answerAgreement(request)
}
