import { makeAutoObservable, observableRef } from 'mobx'

import { findMeal, findRecipeToPlan, listDinnerCandidates, readSlot, updateDish } from '../database/planRepository'
import { MAX_ITEM_COUNTS } from '../domain/features/assistant/limits'
import { getStyle } from '../domain/features/assistant/recipeStyle'
import { isMealDecided } from '../domain/features/planner/meals'
import {
  listFillableDinners,
  listPlannedMains,
  listRecentDinners,
  REPEAT_INTERVAL_DAYS,
  selectOfferedRecipes,
  selectValidSuggestions,
} from '../domain/features/planner/suggestions'
import { getWeekEnd, getWeekStart, shiftDate } from '../domain/features/planner/weeks'
import { EMPTY_STYLE } from '../domain/recipe/styles'
import { groupItems } from '../lib/collections'
import { UserFacingError } from '../lib/errors'

const MAX_REJECTED_DINNER_COUNT = 30
const RULE_BREAK_MESSAGE = "The assistant's suggestions broke your rules, so your plan is unchanged."

/** The assistant's changes to the plan: Fill week, Swap, and recipes for its dishes. */
export class PlanAssistant {
  style = EMPTY_STYLE
  /** The dinners swapped out since launch, so that a second swap does not bring the first one back. */
  rejectedDinners = []

  /** `getRules(meal)` returns the rules of the household and of that meal's guests. */
  constructor({ database, services, assistantStore, clockStore, cookLogStore, mealStore, recipeStore, getRules }) {
    makeAutoObservable(this, { style: observableRef, rejectedDinners: false })
    this.database = database
    this.firstWeekday = services.locale.getFirstWeekday()
    this.assistantStore = assistantStore
    this.clockStore = clockStore
    this.cookLogStore = cookLogStore
    this.mealStore = mealStore
    this.recipeStore = recipeStore
    this.getRules = getRules
  }

  setStyle(style) {
    this.style = style
  }

  /**
   * Sends one request for each set of dinners with the same rules, so that a guest's diet shapes only their meals.
   * Resolves to the number of dinners left empty because their suggestion still broke a rule after the retry.
   */
  async fillWeek(weekStart, signal) {
    const meals = await this.mealStore.listMeals(weekStart, getWeekEnd(weekStart))
    const dinners = listFillableDinners({ weekStart, meals }, this.clockStore.today)
    let suggestionCount = 0
    for (const group of groupItems(dinners, dinner => getRuleSetKey(this.getRules(dinner)))) {
      const rules = this.getRules(group[0])
      const suggestions = await this.requestSuggestions({ dates: group.map(dinner => dinner.date), rules }, signal)
      await this.saveSuggestions(suggestions, rules)
      suggestionCount += suggestions.length
    }
    if (dinners.length > 0 && suggestionCount === 0) throw new UserFacingError(RULE_BREAK_MESSAGE)
    return dinners.length - suggestionCount
  }

  /** Skips a dinner that the cook has decided, or that has gained a rule, since the request with `rules`. */
  saveSuggestions(suggestions, rules) {
    return this.database.runTransaction(async transaction => {
      for (const { date, recipeId, title } of suggestions) {
        const dinner = await readSlot(transaction, { date, kind: 'dinner' })
        if (isMealDecided(dinner) || !this.coversRules(rules, dinner)) continue
        await this.mealStore.insertDish(transaction, dinner, { recipeId, title: recipeId ? null : title, isMain: true })
      }
    })
  }

  /**
   * Replaces `dish` wherever its meal is when the reply arrives. Resolves to the new title, or to null if the dish was
   * removed or its meal gained a rule.
   */
  async swapDish(dish, signal) {
    const meal = await findMealOfDish(this.database, dish)
    if (!meal) return null
    const rules = this.getRules(meal)
    const [suggestion] = await this.requestSuggestions({ dates: [meal.date], rules }, signal)
    if (!suggestion) throw new UserFacingError(RULE_BREAK_MESSAGE)
    if (!(await this.replaceDish(dish, suggestion, rules))) return null
    const rejectedDinner = { recipeId: dish.recipeId, title: dish.name, date: meal.date }
    this.rejectedDinners = [...this.rejectedDinners, rejectedDinner].slice(-MAX_REJECTED_DINNER_COUNT)
    return suggestion.title
  }

  replaceDish(dish, { recipeId, title }, rules) {
    return this.database.runTransaction(async transaction => {
      const meal = await findMealOfDish(transaction, dish)
      const recipe = recipeId && (await findRecipeToPlan(transaction, recipeId))
      if (!meal || !this.coversRules(rules, meal) || (recipeId && !recipe)) return false
      const content = recipe ? { recipeId, servings: getChosenServings(meal, dish.id) ?? recipe.servings } : { title }
      await updateDish(transaction, dish.id, toDishContent(content))
      return true
    })
  }

  /** Gives `dish` its former content, wherever it is now. */
  undoSwap(dish) {
    this.rejectedDinners = this.rejectedDinners.filter(({ title }) => title !== dish.name)
    return updateDish(this.database, dish.id, toDishContent(dish))
  }

  /** Has the assistant write the recipe for a title. Resolves to the draft's id; saving it links the dish. */
  async draftRecipe({ meal, dish, onProgress }, signal) {
    const input = `Write the recipe for ${dish.title}.`
    const options = { task: 'chat', input, style: this.style, rules: this.getRules(meal), onProgress }
    const draftId = await this.assistantStore.requestDraft(options, signal)
    await this.mealStore.updateDish(dish.id, { draftId })
    return draftId
  }

  /**
   * Has the assistant revise a recipe so that everyone at `meal` can eat it. Resolves to the draft's id.
   * @param {{ dish: import('../domain/features/planner/reviewMeal').ReviewedDish }} options
   */
  async draftVariant({ meal, dish, onProgress }, signal) {
    const recipe = await this.recipeStore.loadRecipe(dish.recipeId)
    const changes = dish.conflicts.map(({ personName }) => `Adapt it for ${personName}, changing as little as possible`)
    const style = getStyle(recipe.variant.recipeText)
    const options = { task: 'rebuild', recipe, style, rules: this.getRules(meal), onProgress, context: { changes } }
    return this.assistantStore.requestDraft(options, signal)
  }

  coversRules(rules, meal) {
    return this.getRules(meal).every(({ id }) => rules.some(rule => rule.id === id))
  }

  async requestSuggestions({ dates, rules }, signal) {
    const { style } = this
    const context = await this.buildContext({ dates, style, rules })
    const reply = await this.assistantStore.requestReply({ task: 'fill_week', style, rules, context }, signal)
    return selectValidSuggestions(reply.planSuggestions, { week: context.week, rules })
  }

  async buildContext({ dates, style, rules }) {
    const weekStart = getWeekStart(dates[0], this.firstWeekday)
    const weekEnd = getWeekEnd(weekStart)
    const mains = listPlannedMains(await this.mealStore.listMeals(shiftDate(weekStart, -REPEAT_INTERVAL_DAYS), weekEnd))
    const earlierMains = mains.filter(({ date }) => date < weekStart)
    const weekMains = [...mains, ...this.rejectedDinners].filter(({ date }) => date >= weekStart && date <= weekEnd)
    const cookedDinners = this.cookLogStore.recentDinners
    const excludedRecipeIds = [...earlierMains, ...weekMains, ...cookedDinners].flatMap(
      ({ recipeId }) => recipeId ?? [],
    )
    const limit = MAX_ITEM_COUNTS.savedRecipes
    const candidates = await listDinnerCandidates(this.database, { style, rules, excludedRecipeIds, limit })
    return {
      recentDinners: listRecentDinners(earlierMains, cookedDinners),
      week: {
        dates,
        plannedTitles: [...new Set(weekMains.map(main => main.title))],
        savedRecipes: selectOfferedRecipes(candidates, { style, rules }),
      },
    }
  }
}

/** Resolves to the current state of the meal of `dish`, or to null if the dish was removed. */
async function findMealOfDish(database, dish) {
  const meal = await findMeal(database, dish.mealId)
  return meal?.dishes.some(({ id }) => id === dish.id) ? meal : null
}

function toDishContent({ recipeId = null, servings = null, title = null, draftId = null }) {
  return { recipeId, servings, title, draftId }
}

/** Returns the servings of the dish `dishId` if they differ from those of its recipe, as for guests, or else null. */
function getChosenServings(meal, dishId) {
  const { servings, recipe } = meal.dishes.find(({ id }) => id === dishId)
  return servings === recipe?.baseServings ? null : servings
}

function getRuleSetKey(rules) {
  return String(rules.map(rule => rule.id).sort())
}
