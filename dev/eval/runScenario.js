import { buildAiRequest } from '../../app/domain/features/assistant/buildAiRequest'
import { describeViolations, findReplyViolations } from '../../app/domain/features/assistant/findReplyViolations'
import { replacePart } from '../../app/domain/features/assistant/replacePart'
import { auditRecipe } from '../../app/domain/features/audit/auditRecipe'
import { parseRecipe } from '../../app/domain/recipe/parseRecipe'

/**
 * @typedef {object} ScenarioResult
 * @property {string} name
 * @property {string | null} error Why the proxy gave no valid reply.
 * @property {{ violations: object, durationMs: number }[]} attempts The first valid reply, then the retry, if any.
 * @property {string | null} unmetExpectation
 * @property {object[]} findings Audit findings that the recipe in the request didn't already have.
 */

const listFindings = recipe => (recipe ? auditRecipe(parseRecipe(recipe)) : [])

function listNewFindings(reply, { task, context }) {
  const recipe =
    task === 'regenerate_part' ? replacePart(context.recipe, context.partIndex, reply.recipe.parts[0]) : reply.recipe
  const existingKeys = listFindings(context.recipe).map(({ key }) => key)
  return listFindings(recipe).filter(({ key }) => !existingKeys.includes(key))
}

async function runAttempt(request, sendRequest) {
  const startTime = performance.now()
  const reply = await sendRequest(request)
  return { reply, durationMs: performance.now() - startTime, violations: findReplyViolations(reply, request) }
}

/**
 * Runs a scenario as the app would: one request, and one retry that names any violations.
 * @param {(request: object) => Promise<object>} sendRequest Resolves with the AiReply.
 * @returns {Promise<ScenarioResult>}
 */
export async function runScenario({ name, expectation, options }, sendRequest) {
  const request = buildAiRequest(options)
  const attempts = []
  try {
    attempts.push(await runAttempt(request, sendRequest))
    const violations = describeViolations(attempts[0].violations)
    if (violations.length > 0) attempts.push(await runAttempt({ ...request, violations }, sendRequest))
  } catch (error) {
    return { name, error: error.message, attempts, unmetExpectation: null, findings: [] }
  }

  const { reply } = attempts.at(-1)
  const unmetExpectation = expectation.isMet(reply, request) ? null : expectation.description
  return { name, error: null, attempts, unmetExpectation, findings: listNewFindings(reply, request) }
}
