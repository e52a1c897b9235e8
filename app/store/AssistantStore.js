import { sendAiRequest } from '../api/aiApi'
import { buildAiRequest } from '../domain/assistant/buildAiRequest'
import { describeViolations, findReplyViolations } from '../domain/assistant/findReplyViolations'
import { UserFacingError } from '../domain/errors'
import { EMPTY_STYLE, REGISTER_LABELS } from '../domain/recipe/styles'

/** Sends AI requests and checks their replies against the register and the household's rules. */
export class AssistantStore {
  constructor({ apiClient, settingsStore, ruleStore, tasteStore, cookLogStore }) {
    this.apiClient = apiClient
    this.settingsStore = settingsStore
    this.ruleStore = ruleStore
    this.tasteStore = tasteStore
    this.cookLogStore = cookLogStore
  }

  /** Adds the rules in force and the household's context to a task. Throws without the cook's consent. */
  buildRequest({
    task,
    input = '',
    style = EMPTY_STYLE,
    context,
    rules = this.ruleStore.rulesInForce,
    violations = [],
  }) {
    if (!this.settingsStore.hasAiConsent) throw new UserFacingError('The assistant is off. Turn it on in Settings.')
    const householdContext = {
      units: this.settingsStore.units,
      preferences: this.tasteStore.tastes,
      recentDinners: this.cookLogStore.recentDinners.map(({ title, date }) => ({ title, date })),
    }
    return buildAiRequest({ task, input, style, rules, violations, context: { ...householdContext, ...context } })
  }

  /**
   * Retries once, naming the violations, if the reply breaks the avoid-list or a rule. A second broken convention is
   * an error. A second broken rule is returned in `ruleViolations`, and the caller must block or drop that content.
   * @param options As for buildRequest.
   */
  async requestReply(options, signal) {
    let attempt = await this.sendAndCheck(options, signal)
    const violations = describeViolations(attempt.violations)
    if (violations.length > 0) attempt = await this.sendAndCheck({ ...options, violations }, signal)

    const { conventions, rules: ruleViolations } = attempt.violations
    if (conventions.length > 0) {
      const registerLabel = REGISTER_LABELS[options.style.register]
      throw new UserFacingError(`The assistant didn't keep to the ${registerLabel} style: ${conventions.join(', ')}.`)
    }
    return { ...attempt.reply, ruleViolations, shapedBy: listShapingPreferences(attempt.request, attempt.reply) }
  }

  async sendAndCheck(options, signal) {
    const request = this.buildRequest(options)
    const reply = await sendAiRequest(this.apiClient, request, signal)
    return { request, reply, violations: findReplyViolations(reply, request) }
  }
}

/** Every rule shapes a reply; a taste does only where the model says that it used it. */
function listShapingPreferences(request, reply) {
  const usedTastes = request.context.preferences.filter(taste => reply.usedPreferenceIds.includes(taste.id))
  return [...request.rules, ...usedTastes].map(({ id, kind, subject, member = null }) => ({
    id,
    kind,
    subject,
    member,
  }))
}
