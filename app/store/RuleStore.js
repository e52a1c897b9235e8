import { makeAutoObservable, observableStruct, runInAction } from 'mobx'

import { deletePerson, insertPerson, listPeople, setGuestSelection, updatePerson } from '../database/personRepository'
import { deletePreference, listPreferences, savePreference } from '../database/preferenceRepository'
import { excludeAbsentGuests, findPersonByName } from '../domain/features/rules/people'
import { sortRules } from '../domain/features/rules/ruleOrder'
import { selectRulesInForce } from '../domain/features/rules/selectRulesInForce'

const CONFIRMED_RULE_FIELDS = { confidence: 1, source: 'stated', active: true }

/** The household's members and guests, and their allergies and diets. */
export class RuleStore {
  /** Every rule, allergies first, including ended rules and those of absent guests. */
  rules = []
  /** @type {import('../domain/features/rules/people').Person[]} */
  people = []

  constructor({ database, services, clockStore }) {
    makeAutoObservable(this, { rules: observableStruct, people: observableStruct })
    this.database = database
    this.createId = services.createId
    this.clockStore = clockStore
    database.subscribe(['preferences', 'people'], () => this.loadRules())
  }

  async loadRules() {
    const [rules, people] = await Promise.all([
      listPreferences(this.database, ['allergy', 'diet']),
      listPeople(this.database),
    ])
    runInAction(() => Object.assign(this, { rules: sortRules(rules), people }))
  }

  get members() {
    return this.people.filter(person => person.role === 'member')
  }

  get guests() {
    return this.people.filter(person => person.role === 'guest')
  }

  /** The guests that are selected in "Cooking for". */
  get selectedGuestIds() {
    return this.guests.filter(guest => guest.isSelected).map(guest => guest.id)
  }

  /** Today's rules for the household and the selected guests. */
  get rulesInForce() {
    return this.getMealRules(this.clockStore.today, this.selectedGuestIds)
  }

  /** Returns the rules on `date` (YYYY-MM-DD) for the household and `guestIds`, regardless of "Cooking for". */
  getMealRules(date, guestIds = []) {
    return selectRulesInForce(excludeAbsentGuests(this.rules, this.people, guestIds), date)
  }

  getRule(ruleId) {
    return this.rules.find(rule => rule.id === ruleId)
  }

  getPerson(personId) {
    return this.people.find(person => person.id === personId)
  }

  /** Returns the stored person of a rule that may be unsaved, by id or else by name. */
  findRulePerson({ personId, member }) {
    return this.getPerson(personId) ?? (member ? findPersonByName(this.people, member) : undefined)
  }

  /** @param {?string} personId Null for the rules that apply to everyone. */
  listPersonRules(personId) {
    return this.rules.filter(rule => rule.personId === personId)
  }

  /**
   * Creates `rules`, or replaces those with an `id`, in one transaction. Only the rule confirmation may call this.
   * A rule with a `member` name but no `personId` belongs to the person of that name, who is created with `role` if new.
   */
  async saveConfirmedRules(rules) {
    await this.database.runTransaction(async transaction => {
      for (const rule of rules) {
        const { id = this.createId(), kind, subject, endsOn = null } = rule
        const person = await this.resolvePerson(transaction, rule)
        await savePreference(transaction, {
          ...CONFIRMED_RULE_FIELDS,
          id,
          kind,
          subject,
          endsOn,
          personId: person?.id ?? null,
          member: person?.name ?? null,
          createdAt: this.getRule(id)?.createdAt ?? new Date().toISOString(),
        })
      }
    })
  }

  async resolvePerson(transaction, { personId, member, role = 'member' }) {
    if (personId) return this.getPerson(personId)
    if (!member) return null
    return (
      findPersonByName(await listPeople(transaction), member) ?? this.addPerson({ name: member, role }, transaction)
    )
  }

  async removeRule(ruleId) {
    await deletePreference(this.database, ruleId)
  }

  /** Resolves to the new person. */
  async addPerson({ name, role }, database = this.database) {
    const person = { id: this.createId(), name, role, isSelected: false, createdAt: new Date().toISOString() }
    await insertPerson(database, person)
    return person
  }

  async updatePerson(personId, { name, role }) {
    await this.database.runTransaction(transaction => updatePerson(transaction, personId, { name, role }))
  }

  /** Also removes the person's rules. */
  async removePerson(personId) {
    await deletePerson(this.database, personId)
  }

  async selectGuest(personId, isSelected) {
    await setGuestSelection(this.database, personId, isSelected)
  }
}
