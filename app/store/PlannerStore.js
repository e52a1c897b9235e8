import { makeAutoObservable, observableRef, observableStruct, reaction, runInAction } from 'mobx'

import { listMealsWithLaterBuilds } from '../database/planRepository'
import { buildDays, listDishStarts } from '../domain/features/planner/buildDays'
import { listFillableDinners } from '../domain/features/planner/suggestions'
import { DAYS_PER_WEEK, getWeekEnd, getWeekStart, shiftDate } from '../domain/features/planner/weeks'
import { PlanAssistant } from './PlanAssistant'

/** The week that the Planner shows. */
export class PlannerStore {
  /** Null follows the current week. */
  selectedWeekStart = null
  /** The last loaded week, as `{ weekStart, meals }`. It trails `weekStart` while another week loads. */
  week = null
  error = null

  /** `dependencies` also holds those of PlanAssistant. */
  constructor(dependencies) {
    const { database, services, clockStore, cookingStore, mealCookingStore, mealStore, ruleStore } = dependencies
    makeAutoObservable(this, { week: observableStruct, error: observableRef })
    this.database = database
    this.firstWeekday = services.locale.getFirstWeekday()
    this.clockStore = clockStore
    this.cookingStore = cookingStore
    this.mealCookingStore = mealCookingStore
    this.ruleStore = ruleStore
    this.assistant = new PlanAssistant({ ...dependencies, getRules: meal => this.getRules(meal) })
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
}
