import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx'

import {
  deleteEntry,
  exchangeEntries,
  findCurrentServings,
  insertSuggestion,
  listDinnerCandidates,
  listEntries,
  listEntriesWithLaterBuilds,
  updateEntry,
  upsertEntries,
} from '../database/planRepository'
import { MAX_ITEM_COUNTS } from '../domain/features/assistant/limits'
import { buildDays } from '../domain/features/planner/buildDays'
import { getEntryTitle } from '../domain/features/planner/planEntries'
import {
  listRecentDinners,
  REPEAT_INTERVAL_DAYS,
  selectOfferedRecipes,
  selectValidSuggestions,
} from '../domain/features/planner/suggestions'
import { DAYS_PER_WEEK, getWeekStart, listWeekDates, shiftDate } from '../domain/features/planner/weeks'
import { selectRulesInForce } from '../domain/features/rules/selectRulesInForce'
import { EMPTY_STYLE } from '../domain/recipe/styles'
import { UserFacingError } from '../lib/errors'

const MAX_REJECTED_ENTRY_COUNT = 30

/** The week that the Planner shows, and every change to the plan. Screens apply the Premium gate. */
export class PlannerStore {
  /** Null follows the current week. */
  selectedWeekStart = null
  /** The last loaded week, as `{ weekStart, entries }`. It trails `weekStart` while another week loads. */
  week = null
  error = null
  style = EMPTY_STYLE
  /** The dinners swapped out since launch, so that a second swap does not bring the first one back. */
  rejectedEntries = []

  constructor({ database, services, assistantStore, clockStore, cookLogStore, ruleStore, scheduleStore }) {
    makeAutoObservable(this, {
      week: observableRef,
      error: observableRef,
      style: observableRef,
      rejectedEntries: false,
    })
    this.database = database
    this.createId = services.createId
    this.firstWeekday = services.locale.getFirstWeekday()
    this.assistantStore = assistantStore
    this.clockStore = clockStore
    this.cookLogStore = cookLogStore
    this.ruleStore = ruleStore
    this.scheduleStore = scheduleStore
    this.week = { weekStart: this.weekStart, entries: [] }
    database.subscribe(['planEntries', 'recipes'], () => this.loadWeek())
  }

  async loadWeek() {
    const { weekStart } = this
    try {
      const entries = await listEntriesWithLaterBuilds(this.database, weekStart, listWeekDates(weekStart).at(-1))
      runInAction(() => Object.assign(this, { week: { weekStart, entries }, error: null }))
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
    return buildDays(this.week, {
      rules: this.ruleStore.rules,
      schedulesByRecipeId: this.scheduleStore.schedulesByRecipeId,
    })
  }

  /** The empty slots from today on. */
  get fillableDates() {
    return this.days.filter(day => !day.entry && day.date >= this.clockStore.today).map(day => day.date)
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

  /** Plans a saved recipe at the servings at which the cook last viewed it. */
  planRecipe(date, recipeId) {
    return this.database.runTransaction(async transaction => {
      const servings = await findCurrentServings(transaction, recipeId)
      await upsertEntries(transaction, [{ id: this.createId(), date, recipeId, servings }])
    })
  }

  /** Shows `servings` before they are stored, so that quick presses of a stepper each count. */
  setServings(entryId, servings) {
    const entries = this.week.entries.map(entry => (entry.id === entryId ? { ...entry, servings } : entry))
    this.week = { ...this.week, entries }
    return updateEntry(this.database, entryId, { servings }).catch(async error => {
      await this.loadWeek()
      throw error
    })
  }

  /** A dinner that is already on `toDate` moves to `fromDate`. */
  moveEntry(fromDate, toDate) {
    return this.database.runTransaction(transaction => exchangeEntries(transaction, fromDate, toDate))
  }

  clearEntry(entryId) {
    return this.database.runTransaction(transaction => deleteEntry(transaction, entryId))
  }

  /** Undoes clearEntry or swapEntry. */
  restoreEntry(entry) {
    this.rejectedEntries = this.rejectedEntries.filter(({ id }) => id !== entry.id)
    return this.database.runTransaction(transaction => upsertEntries(transaction, [entry]))
  }

  /** Resolves to the number of slots left empty because their suggestion still broke a rule after the retry. */
  async fillWeek(signal) {
    const dates = this.fillableDates
    if (dates.length === 0) return 0
    const suggestions = await this.requestSuggestions(dates, signal)
    await this.saveSuggestions(suggestions, null)
    return dates.length - suggestions.length
  }

  async swapEntry(entry, signal) {
    await this.saveSuggestions(await this.requestSuggestions([entry.date], signal), entry.id)
    this.rejectedEntries = [...this.rejectedEntries, entry].slice(-MAX_REJECTED_ENTRY_COUNT)
  }

  /** Has the assistant write the recipe for a suggested title. Resolves to the draft's id; saving it links the slot. */
  async draftRecipe(entry, signal) {
    const input = `Write the recipe for ${entry.suggestionTitle}.`
    const draftId = await this.assistantStore.requestDraft({ task: 'chat', input, style: this.style }, signal)
    await this.database.runTransaction(transaction => updateEntry(transaction, entry.id, { draftId }))
    return draftId
  }

  async requestSuggestions(dates, signal) {
    const { style } = this
    const weekStart = getWeekStart(dates[0], this.firstWeekday)
    // A rule has no start date, so those in force on any day of a week are those in force on its first.
    const rules = selectRulesInForce(this.ruleStore.rules, weekStart)
    const context = await this.buildContext({ weekStart, dates, style, rules })
    const reply = await this.assistantStore.requestReply({ task: 'fill_week', style, rules, context }, signal)
    const suggestions = selectValidSuggestions(reply.planSuggestions, { week: context.week, rules })
    if (suggestions.length === 0) {
      throw new UserFacingError("The assistant's suggestions broke your rules, so your plan is unchanged.")
    }
    return suggestions
  }

  async buildContext({ weekStart, dates, style, rules }) {
    const weekDates = listWeekDates(weekStart)
    const entries = await listEntries(this.database, shiftDate(weekStart, -REPEAT_INTERVAL_DAYS), weekDates.at(-1))
    const earlierEntries = entries.filter(entry => entry.date < weekStart)
    const weekEntries = [...entries, ...this.rejectedEntries].filter(entry => weekDates.includes(entry.date))
    const cookedDinners = this.cookLogStore.recentDinners
    const excludedRecipeIds = [...earlierEntries, ...weekEntries, ...cookedDinners].flatMap(
      ({ recipeId }) => recipeId ?? [],
    )
    const limit = MAX_ITEM_COUNTS.savedRecipes
    const candidates = await listDinnerCandidates(this.database, { style, rules, excludedRecipeIds, limit })
    return {
      recentDinners: listRecentDinners(earlierEntries, cookedDinners),
      week: {
        dates,
        plannedTitles: weekEntries.map(getEntryTitle),
        savedRecipes: selectOfferedRecipes(candidates, { style, rules }),
      },
    }
  }

  saveSuggestions(suggestions, replacedEntryId) {
    return this.database.runTransaction(async transaction => {
      for (const suggestion of suggestions) {
        await insertSuggestion(transaction, { id: this.createId(), ...suggestion }, replacedEntryId)
      }
    })
  }
}
