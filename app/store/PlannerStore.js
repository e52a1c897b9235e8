import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx'

import {
  findMeal,
  findRecipeToPlan,
  listDinnerCandidates,
  listMealsWithLaterBuilds,
  readSlot,
  updateDish,
} from '../database/planRepository'
import { MAX_ITEM_COUNTS } from '../domain/features/assistant/limits'
import { getStyle } from '../domain/features/assistant/recipeStyle'
import { buildDays, listDishStarts } from '../domain/features/planner/buildDays'
import { isMealDecided } from '../domain/features/planner/meals'
import {
  listFillableDinners,
  listPlannedMains,
  listRecentDinners,
  REPEAT_INTERVAL_DAYS,
  selectOfferedRecipes,
  selectValidSuggestions,
} from '../domain/features/planner/suggestions'
import { DAYS_PER_WEEK, getWeekEnd, getWeekStart, shiftDate } from '../domain/features/planner/weeks'
import { EMPTY_STYLE } from '../domain/recipe/styles'
import { groupItems } from '../lib/collections'
import { UserFacingError } from '../lib/errors'

const MAX_REJECTED_DINNER_COUNT = 30
const RULE_BREAK_MESSAGE = "The assistant's suggestions broke your rules, so your plan is unchanged."

/** The week that the Planner shows, and the assistant's changes to the plan. */
export class PlannerStore {
  /** Null follows the current week. */
  selectedWeekStart = null
  /** The last loaded week, as `{ weekStart, meals }`. It trails `weekStart` while another week loads. */
  week = null
  error = null
  style = EMPTY_STYLE
  /** The dinners swapped out since launch, so that a second swap does not bring the first one back. */
  rejectedDinners = []

  constructor({
    database,
    services,
    assistantStore,
    clockStore,
    cookingStore,
    cookLogStore,
    mealCookingStore,
    mealStore,
    recipeStore,
    ruleStore,
  }) {
    makeAutoObservable(this, {
      week: observableRef,
      error: observableRef,
      style: observableRef,
      rejectedDinners: false,
    })
    this.database = database
    this.firstWeekday = services.locale.getFirstWeekday()
    this.assistantStore = assistantStore
    this.clockStore = clockStore
    this.cookingStore = cookingStore
    this.cookLogStore = cookLogStore
    this.mealCookingStore = mealCookingStore
    this.mealStore = mealStore
    this.recipeStore = recipeStore
    this.ruleStore = ruleStore
    this.week = { weekStart: this.weekStart, meals: [] }
    mealStore.subscribe(() => this.loadWeek())
  }

  async loadWeek() {
    const { weekStart } = this
    try {
      const meals = await listMealsWithLaterBuilds(this.database, weekStart, getWeekEnd(weekStart))
      if (weekStart === this.weekStart)
        runInAction(() => Object.assign(this, { week: { weekStart, meals }, error: null }))
    } catch (error) {
      runInAction(() => (this.error = error))
    }
  }

  /** Reloads the week whenever another is selected. Returns a function that stops this. */
  watchWeek() {
    return reaction(
      () => this.weekStart,
      () => this.loadWeek(),
      { fireImmediately: true },
    )
  }

  get currentWeekStart() {
    return getWeekStart(this.clockStore.today, this.firstWeekday)
  }

  get weekStart() {
    return this.selectedWeekStart ?? this.currentWeekStart
  }

  get days() {
    return buildDays(this.week, { getRules: meal => this.getRules(meal) })
  }

  get canFillWeek() {
    return listFillableDinners(this.week, this.clockStore.today).length > 0
  }

  getRules({ date, guestIds }) {
    return this.ruleStore.getMealRules(date, guestIds)
  }

  /** `isOverdue` marks a dish that is still to be served, should have been started, and is not in progress. */
  listDishStarts(meal) {
    const { now } = this.clockStore
    const isMealInProgress = this.mealCookingStore.schedulesInProgress.some(({ id }) => id === meal.id)
    return listDishStarts(meal).map(start => ({
      ...start,
      isOverdue:
        start.startsAt < now &&
        now < start.serveAt &&
        !isMealInProgress &&
        !this.cookingStore.isInProgress(start.dish.recipeId),
    }))
  }

  shiftWeek(weekCount) {
    this.selectedWeekStart = shiftDate(this.weekStart, weekCount * DAYS_PER_WEEK)
  }

  showCurrentWeek() {
    this.selectedWeekStart = null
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
    for (const group of groupItems(dinners, dinner =>
      String(
        this.getRules(dinner)
          .map(rule => rule.id)
          .sort(),
      ),
    )) {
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
      const content = recipe ? { recipeId, servings: recipe.servings } : { title }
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
