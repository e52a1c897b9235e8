import { createAdvice } from '../advice.mjs'
import { adaptDishes, findDishByTitle, listMainFoods, selectDish } from '../dishes.mjs'
import { MAIN_FOODS } from '../foods.mjs'
import { applyPreferences } from '../preferences.mjs'
import { createTemplateDishes } from '../recipes/templates.mjs'
import { applyRegister } from '../registers.mjs'
import { isTextAllowed } from '../rules.mjs'
import { containsPhrase, joinParagraphs } from '../text.mjs'
import { answerAboutRecipe } from './recipeChat.mjs'

// `text` is first, as in the schema, so that it streams first.
const EMPTY_OUTPUT = {
  text: '',
  recipe: null,
  ideas: [],
  suggestedChanges: [],
  agreedChanges: [],
  usedPreferenceIds: [],
}

const REMARK_PATTERN = /\b(?:not into|allergic|(?:i|we) (?:really )?(?:love|hate|like|don.t like|can.t stand))\b/i
const REQUEST_PATTERN = /\?|\b(?:give|make|suggest|recipe|want)\b/i
const RESTRICTION_PATTERN = /\b(?:\w+(?=-free)|vegan|vegetarian)/gi
const SAVED_RECIPE_PATTERN = /\b(?:saved|my (?:own )?(?:recipes|library|box))\b/i
const MAX_SAVED_RECIPE_COUNT = 3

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
    ideas: dishes.map(({ recipe, introduction }) => ({
      title: recipe.title,
      description: introduction,
      mainFoods: listMainFoods(recipe),
    })),
  }
}

function answerRemark({ input }) {
  if (!REMARK_PATTERN.test(input) || REQUEST_PATTERN.test(input)) return undefined
  return { text: "Good to know. I'll keep that in mind here. **What would you like to cook?**" }
}

function answerFromSavedRecipes({ input, context: { savedRecipes } }) {
  if (!savedRecipes?.length || !SAVED_RECIPE_PATTERN.test(input)) return undefined

  const foods = MAIN_FOODS.filter(food => containsPhrase(input, food))
  const matches = savedRecipes
    .filter(({ title, mainFoods }) => foods.every(food => containsPhrase([title, ...mainFoods].join('\n'), food)))
    .slice(0, MAX_SAVED_RECIPE_COUNT)
  if (matches.length === 0) return { text: "I can't see one like that among your recipes. Shall I write you one?" }
  return {
    text: `You already have a good answer. I'd start with **${matches[0].title}**.`,
    savedRecipeIds: matches.map(({ id }) => id),
  }
}

function presentDish(dish, { style, avoidList, rules, context }) {
  if (!dish) return { text: "I don't know a dish that keeps all of your rules. What do you usually cook?" }

  const { recipe, note, usedPreferenceIds } = applyPreferences(dish.recipe, context.preferences)
  const comparison =
    avoidList.length > 0 && `Another kitchen might go in for ${avoidList[0]}, but this is better as it is.`
  return {
    text: joinParagraphs(dish.introduction, comparison, dish.adaptationNote, note),
    recipe: applyRegister(recipe, style.register),
    ...createAdvice(recipe, rules),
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
  const answer = answerFromSavedRecipes(request) ?? answerMessage({ ...request, rules, input: request.input.trim() })
  return { ...EMPTY_OUTPUT, ...answer }
}
