import { getPartName } from '../../recipe/parts'
import { getHeadingTitle } from '../../text/headings'
import { sortPartsByLeadTime } from '../schedule/schedule'

/**
 * One screen of Cook mode. `section` joins the name of its part and the heading above it, and may be empty.
 * @typedef {{ partIndex: number, lineIndex: number, section: string }} CookStep
 */

function joinLabels(...labels) {
  return labels.filter(Boolean).join(' · ')
}

function listPartSteps({ partIndex, steps }, partName) {
  const cookSteps = []
  let heading = ''
  steps.forEach((step, lineIndex) => {
    if (step.isHeading) heading = getHeadingTitle(step.text)
    else cookSteps.push({ partIndex, lineIndex, section: joinLabels(partName, heading) })
  })
  return cookSteps
}

/**
 * Lists the steps in cooking order: the part with the longest lead time first.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {CookStep[]}
 */
export function listCookSteps({ parts }) {
  return sortPartsByLeadTime(parts).flatMap(part =>
    listPartSteps(part, parts.length > 1 ? getPartName(part, part.partIndex) : ''),
  )
}

/** Returns "Step 2 of 9", followed by any `section`. */
export function formatProgress({ stepIndex, stepCount }, section) {
  return joinLabels(`Step ${stepIndex + 1} of ${stepCount}`, section)
}

/** Identifies a step among all recipes. A variant never changes, so the key stays valid. */
export function getStepKey(variantId, stepIndex) {
  return `${variantId}.${stepIndex}`
}
