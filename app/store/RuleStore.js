import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { deletePreference, listPreferences, savePreference } from '../database/preferenceRepository'
import { selectRulesInForce } from '../domain/features/rules/selectRulesInForce'

/** The household's allergies and diets. */
export class RuleStore {
  /** Every rule, ended ones included. */
  rules = []

  constructor({ database, services, clockStore }) {
    makeAutoObservable(this, { rules: observableRef })
    this.database = database
    this.createId = services.createId
    this.clockStore = clockStore
    database.subscribe(['preferences'], () => this.loadRules())
  }

  async loadRules() {
    const rules = await listPreferences(this.database, ['allergy', 'diet'])
    runInAction(() => (this.rules = rules))
  }

  get rulesInForce() {
    return selectRulesInForce(this.rules, this.clockStore.today)
  }

  getRule(ruleId) {
    return this.rules.find(rule => rule.id === ruleId)
  }

  /** Creates a rule, or replaces the rule `id`. Only the rule confirmation may call this. */
  async saveConfirmedRule({ id = this.createId(), kind, subject, member = null, endsOn = null }) {
    const createdAt = this.getRule(id)?.createdAt ?? new Date().toISOString()
    const rule = { id, kind, subject, member, endsOn, confidence: 1, source: 'stated', active: true, createdAt }
    await savePreference(this.database, rule)
  }

  async removeRule(ruleId) {
    await deletePreference(this.database, ruleId)
  }
}
