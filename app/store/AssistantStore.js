import { sendAiRequest, sendReplyReport } from '../api/aiApi'
import { getInstructionText, saveInstruction } from '../database/instructionRepository'
import { findVariant } from '../database/variantRepository'
import { buildAiRequest } from '../domain/features/assistant/buildAiRequest'
import { buildFix } from '../domain/features/assistant/buildFix'
import { buildReplyDraft, mergeAdvice } from '../domain/features/assistant/buildReplyDraft'
import { createProgressChecker } from '../domain/features/assistant/createProgressChecker'
import { describeViolations, findReplyViolations } from '../domain/features/assistant/findReplyViolations'
import { MAX_MESSAGE_LENGTH } from '../domain/features/assistant/limits'
import { applyStyle, getStyle } from '../domain/features/assistant/recipeStyle'
import { listCopiedLines, replacePart } from '../domain/features/assistant/replacePart'
import { selectDraftRules } from '../domain/features/drafts/reviewDraft'
import { validateRecipeForm } from '../domain/features/drafts/validateRecipeForm'
import { EMPTY_STYLE, REGISTER_LABELS } from '../domain/recipe/styles'
import { UserFacingError } from '../lib/errors'

/** Sends AI requests and checks their replies against the register and the household's rules. */
export class AssistantStore {
  constructor({
    apiClient,
    database,
    services,
    clockStore,
    kitchenStore,
    settingsStore,
    ruleStore,
    tasteStore,
    cookLogStore,
    draftStore,
  }) {
    this.apiClient = apiClient
    this.database = database
    this.locale = services.locale
    this.clockStore = clockStore
    this.kitchenStore = kitchenStore
    this.settingsStore = settingsStore
    this.ruleStore = ruleStore
    this.tasteStore = tasteStore
    this.cookLogStore = cookLogStore
    this.draftStore = draftStore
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
      ...this.kitchenStore.kitchen,
      date: this.clockStore.today,
      locale: this.locale.getLanguageTag(),
      units: this.settingsStore.unitSystem,
      preferences: this.tasteStore.tastes,
      recentDinners: this.cookLogStore.recentDinners.map(({ title, date }) => ({ title, date })),
    }
    return buildAiRequest({ task, input, style, rules, violations, context: { ...householdContext, ...context } })
  }

  /**
   * Retries once, naming the violations, if the reply has any. A second broken convention or safety claim is an
   * error. A reply that still breaks a rule is returned, and the caller must block or drop that content.
   * @param options As for buildRequest, with an optional `onProgress`, which gets each ReplyProgress.
   */
  async requestReply(options, signal) {
    let attempt = await this.sendAndCheck(options, signal)
    const violations = describeViolations(attempt.violations)
    if (violations.length > 0) attempt = await this.sendAndCheck({ ...options, violations }, signal)

    const { conventions, safetyClaims } = attempt.violations
    if (safetyClaims.length > 0) {
      throw new UserFacingError(
        "The assistant promised that a dish is safe, which it can't know, so its reply isn't shown.",
      )
    }
    if (conventions.length > 0) {
      const registerLabel = REGISTER_LABELS[options.style.register]
      throw new UserFacingError(`The assistant didn't keep to the ${registerLabel} style: ${conventions.join(', ')}.`)
    }
    return { ...attempt.reply, shapedBy: listShapingPreferences(attempt.request, attempt.reply) }
  }

  /**
   * Requests a recipe and stores it as a draft, which Audit blocks if it still breaks a rule. Resolves to its id.
   * @param options As for buildRequest. With `recipe`, a saved recipe, the draft revises its current variant.
   */
  async requestDraft({ recipe, style = EMPTY_STYLE, agreedChangeIds = [], ...options }, signal) {
    const parentText = recipe?.variant.recipeText
    const context = { ...options.context, recipe: parentText }
    const reply = await this.requestReply({ ...options, style, context }, signal)
    if (!reply.recipe) throw new UserFacingError("The assistant didn't write a recipe for that. Please try again.")

    const isPart = options.task === 'regenerate_part'
    const recipeText = isPart ? replacePart(parentText, context.partIndex, reply.recipe.parts[0]) : reply.recipe
    const wholeReply = {
      ...reply,
      ...(isPart && mergeAdvice(recipe.variant, reply)),
      recipe: applyStyle(recipeText, style),
    }
    const copiedLines = isPart ? listCopiedLines(recipeText, context.partIndex) : []
    return this.draftStore.addDraft({ ...buildReplyDraft(wholeReply, recipe, copiedLines), agreedChangeIds })
  }

  /**
   * Requests a fix for one audit finding, and leaves the draft unchanged.
   * @returns {Promise<import('../domain/features/assistant/buildFix').Fix>}
   */
  async requestFix({ draftId, finding, onProgress }, signal) {
    const draft = this.draftStore.getDraft(draftId)
    const { recipeText } = validateRecipeForm(draft.form)
    const { type, message, lineText } = finding
    const context = { recipe: recipeText, finding: { type, message, lineText } }
    const style = getStyle(recipeText)
    const rules = selectDraftRules(draft, this.ruleStore)
    const reply = await this.requestReply({ task: 'fix_finding', style, rules, context, onProgress }, signal)
    return buildFix(draft, { finding, reply, rules })
  }

  /** Needs no consent, since a report goes to the operator and not to the model. */
  reportReply({ reason, replyText }) {
    return sendReplyReport(this.apiClient, { reason, replyText: replyText.slice(0, MAX_MESSAGE_LENGTH) })
  }

  /** Reads the parent of a draft, which may no longer be its recipe's current variant. */
  loadVariant(variantId) {
    return findVariant(this.database, variantId)
  }

  /**
   * Reads the text that was typed for a revision.
   * @param options As for requestDraft, with `recipe`.
   */
  loadInstruction(options) {
    return getInstructionText(this.database, getInstructionId(options))
  }

  saveInstruction(options, text) {
    return saveInstruction(this.database, { id: getInstructionId(options), recipeId: options.recipe.id, text })
  }

  async sendAndCheck({ onProgress = () => {}, ...options }, signal) {
    const request = this.buildRequest(options)
    const checkProgress = createProgressChecker(request, onProgress)
    const reply = await sendAiRequest(this.apiClient, request, { signal, onProgress: checkProgress })
    return { request, reply, violations: findReplyViolations(reply, request) }
  }
}

function getInstructionId({ recipe, context }) {
  return `${recipe.variant.id}.${context?.partIndex ?? 'all'}`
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
