/**
 * @typedef {object} Finding
 * @property {'unused_ingredient' | 'missing_ingredient' | 'no_oven_temp' | 'other'} type
 * @property {string} key Unique in one audit. It holds no line index or amount, so a dismissal outlasts other edits.
 * @property {string} message
 * @property {string} lineLabel The title of the finding's card: "2 eggs", "Step 4".
 * @property {string} lineText
 * @property {import('../../recipe/types').LineLocation | null} location
 */

/** @returns {Finding} */
export function createStepFinding({ step, location, lineLabel }, { type, subject, message }) {
  return { type, key: `${type}:${subject}`, message, lineLabel, lineText: step.text, location }
}
