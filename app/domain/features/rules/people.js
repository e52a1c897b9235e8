import { foldText } from '../../text/foldText'

/**
 * @typedef {object} Person
 * @property {string} id
 * @property {string} name
 * @property {'member' | 'guest'} role A member's rules always apply; a guest's only where the guest is included.
 * @property {boolean} isSelected Whether a guest is selected in "Cooking for".
 */

export const ROLE_LABELS = { member: 'Household', guest: 'Guest' }

/** Ignores letter case and spacing. */
export function findPersonByName(people, name) {
  return people.find(person => foldText(person.name) === foldText(name))
}

/** Leaves out the rules of the guests who are not in `guestIds`. Every other rule is kept. */
export function excludeAbsentGuests(rules, people, guestIds) {
  const absentGuests = people.filter(person => person.role === 'guest' && !guestIds.includes(person.id))
  return rules.filter(rule => !absentGuests.some(guest => guest.id === rule.personId))
}
