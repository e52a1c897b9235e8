import { adaptDishes, findDishByTitle, selectDish } from '../dishes.mjs'
import { MAIN_FOODS } from '../foods.mjs'
import { applyPreferences } from '../preferences.mjs'
import { createTemplateDishes } from '../recipes/templates.mjs'
import { applyRegister } from '../registers.mjs'
import { isTextAllowed } from '../rules.mjs'
import { containsPhrase, joinParagraphs } from '../text.mjs'
import { answerAboutRecipe } from './recipeChat.mjs'

const EMPTY_OUTPUT = { recipe: null, ideas: [], suggestedChanges: [], agreedChanges: [], usedPreferenceIds: [] }

const REMARK_PATTERN = /\b(?:not into|allergic|(?:i|we) (?:really )?(?:love|hate|like|don.t like|can.t stand))\b/i
const REQUEST_PATTERN = /\?|\b(?:give|make|suggest|recipe|want)\b/i
const RESTRICTION_PATTERN = /\b(?:\w+(?=-free)|vegan|vegetarian)/gi
const ADAPTATION_NOTE = "I've written it around your household's rules. Check the labels on anything you buy."

function answerLeftovers({ input, rules, context }) {
  if (!/\bleft ?overs?\b/i.test(input)) return undefined

  const sources = [input, context.recipe?.title ?? '', ...context.recentDinners.map(({ title }) => title)]
  const foods = sources.flatMap(source => MAIN_FOODS.filter(food => containsPhrase(source, food)))
  const food = foods.find(candidate => isTextAllowed(candidate, rules)) ?? 'vegetables'
  const templateDishes = createTemplateDishes(food)
  const dishes = adaptDishes(templateDishes, rules)
  if (dishes.length < templateDishes.length) return undefined
  return {
    text: 'Here are three ways to make it feel like a new dinner. Reheat leftovers **once, until steaming**.',
    ideas: dishes.map(({ recipe, introduction }) => ({ title: recipe.title, description: introduction })),
  }
}

function answerRemark({ input }) {
  if (!REMARK_PATTERN.test(input) || REQUEST_PATTERN.test(input)) return undefined
  return { text: "Good to know. I'll keep that in mind here. **What would you like to cook?**" }
}

function presentDish(dish, { style, context }) {
  if (!dish) return { text: "I don't know a dish that keeps all of your rules. What do you usually cook?" }

  const { recipe, note, usedPreferenceIds } = applyPreferences(dish.recipe, context.preferences)
  return {
    text: joinParagraphs(dish.introduction, dish.isAdapted && ADAPTATION_NOTE, note),
    recipe: applyRegister(recipe, style.register),
    usedPreferenceIds,
  }
}

function answerMessage(request) {
  const { input, context } = request
  const namedDish = findDishByTitle(request)
  const cookedTitles = [context.recipe, ...context.recentDinners].map(recipe => recipe?.title)
  // "Make chicken tacos with the leftovers" picks an idea, while "leftovers from chicken satay" asks for ideas.
  const isAboutCookedDish = cookedTitles.includes(namedDish?.recipe.title) || /\bleftovers? (?:from|of)\b/i.test(input)
  if (namedDish && !isAboutCookedDish) return presentDish(namedDish, request)

  const answer = answerLeftovers(request) ?? (context.recipe && answerAboutRecipe(request)) ?? answerRemark(request)
  if (answer) return answer
  if (!context.recipe || /\b(?:pair|drink)/i.test(input)) return presentDish(selectDish(request), request)
  return { text: `Ask me to **check** or **scale** ${context.recipe.title}, or tell me what you'd like to swap.` }
}

/** "Peanut-free satay" and "vegan brownies" restrict this reply as a rule would. */
function listRestrictions(input) {
  return [...input.matchAll(RESTRICTION_PATTERN)].map(([subject]) => ({ subject }))
}

export function createChatOutput(request) {
  const rules = [...request.rules, ...listRestrictions(request.input)]
  return { ...EMPTY_OUTPUT, ...answerMessage({ ...request, rules, input: request.input.trim() }) }
}
