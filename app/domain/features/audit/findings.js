/**
 * @typedef {object} Finding
 * @property {'unused_ingredient' | 'missing_ingredient' | 'no_oven_temp' | 'other'} type
 * @property {string} key Unique in one audit. It holds no line index or amount, so a dismissal outlasts other edits.
 * @property {string} message
 * @property {string} lineLabel The title of the finding's card: "2 eggs", "Step 4".
 * @property {string} lineText
 * @property {import('../../recipe/types').LineLocation | null} location
 */

/** "Step 4", or "Broth, step 2". Headings are not numbered. */
function formatStepLabel({ parts }, { partIndex, lineIndex }) {
  const { name, steps } = parts[partIndex]
  const stepNumber = steps.slice(0, lineIndex + 1).filter(step => !step.isHeading).length
  return `${parts.length > 1 && name ? `${name}, step` : 'Step'} ${stepNumber}`
}

/** @returns {Finding} */
export function createStepFinding(recipe, { text, location }, { type, subject, message }) {
  return {
    type,
    key: `${type}:${subject}`,
    message,
    lineLabel: formatStepLabel(recipe, location),
    lineText: text,
    location,
  }
}
