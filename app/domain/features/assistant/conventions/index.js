import { BREAD_CONVENTIONS } from './breads'
import { EQUIPMENT_CONVENTIONS } from './equipment'
import { INGREDIENT_CONVENTIONS } from './ingredients'
import { PLATING_CONVENTIONS } from './plating'
import { SERVING_CONVENTIONS } from './serving'
import { WORDING_CONVENTIONS } from './wording'

/**
 * A habit that marks a dish as belonging to certain registers. Every other register avoids it. One match rejects a
 * reply, so a word with an everyday sense ("foam", "tweezers", "basket") counts only as half of a pair.
 * Each list of phrases is a comma-separated string in lower case, without accents or hyphens.
 * @typedef {object} Convention
 * @property {string} name The avoid-list entry, which the model reads. It is also matched as a phrase.
 * @property {string[]} registers The registers that may use it.
 * @property {string} [phrases]
 * @property {[string, string][]} [pairs] A pair matches a sentence that has a phrase from each of its lists.
 * @property {string} [maskingPhrases] Longer phrases in which one of the others has another meaning.
 * @property {string} [exemptingPhrases] One of these anywhere in the recipe cancels the match.
 * @property {string} [requestPhrases] Looser wordings, which count only as the user asking for it.
 */

/** @type {Convention[]} */
export const CONVENTIONS = [
  ...PLATING_CONVENTIONS,
  ...SERVING_CONVENTIONS,
  ...BREAD_CONVENTIONS,
  ...INGREDIENT_CONVENTIONS,
  ...EQUIPMENT_CONVENTIONS,
  ...WORDING_CONVENTIONS,
]
