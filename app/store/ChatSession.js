import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import * as chatRepository from '../database/chatRepository'
import { listMatchingRecipes } from '../database/matchingRecipeRepository'
import { buildReplyDraft } from '../domain/features/assistant/buildReplyDraft'
import { addChangeDetails, checkChange } from '../domain/features/assistant/checkProposals'
import { MATCHING_RECIPE_COUNT } from '../domain/features/assistant/limits'
import { applyStyle, getStyle } from '../domain/features/assistant/recipeStyle'
import { buildChatHistory } from '../domain/features/chat/buildChatHistory'
import { findChangeSignals, findQuestionSignals } from '../domain/features/chat/chatSignals'
import { listSearchWords } from '../domain/features/chat/listSearchWords'
import { mergeReplyChanges } from '../domain/features/chat/mergeReplyChanges'
import { reviewDraft } from '../domain/features/drafts/reviewDraft'

/** @import { ChatChange, ChatMessage, ChatState } from '../domain/features/chat/types' */

const NO_CHANGES = { newChanges: [], acceptedSuggestions: [] }

/** One chat. Each step is stored before the next starts, so a failed request or a killed app loses nothing. */
export class ChatSession {
  id = null
  recipeId = null
  variantId = null
  register = null
  effort = null
  inputText = ''
  /** @type {ChatMessage[]} */
  messages = []
  /** @type {ChatChange[]} */
  changes = []

  /** @param {Partial<ChatState>} state */
  constructor(
    { database, services, assistantStore, cookLogStore, draftStore, recipeStore, ruleStore, tasteStore },
    state,
  ) {
    Object.assign(this, state)
    makeAutoObservable(this, { messages: observableRef, changes: observableRef })
    this.database = database
    this.createId = services.createId
    this.errorReporter = services.errorReporter
    this.assistantStore = assistantStore
    this.cookLogStore = cookLogStore
    this.draftStore = draftStore
    this.recipeStore = recipeStore
    this.ruleStore = ruleStore
    this.tasteStore = tasteStore
  }

  /** A change teaches a taste only here, once it is in a saved variant, so a removed one teaches nothing. */
  async loadMessages() {
    const [messages, changeRows] = await Promise.all([
      chatRepository.listMessages(this.database, this.id),
      chatRepository.listChanges(this.database, this.id),
    ])
    const changes = changeRows.map(row =>
      addChangeDetails(row, messages.find(({ id }) => id === row.messageId)?.changeDetails),
    )
    const pendingIds = this.pendingChanges.map(change => change.id)
    const savedChanges = changes.filter(({ id, status }) => status === 'applied' && pendingIds.includes(id))
    runInAction(() => Object.assign(this, { messages, changes }))
    await this.learnTastes(findChangeSignals(savedChanges, messages))
  }

  /** The saved recipe that the chat is about, if any. */
  get recipe() {
    return this.recipeStore.recipesById.get(this.recipeId)
  }

  get style() {
    return getStyle(this)
  }

  get isEmpty() {
    return this.messages.length === 0 && this.inputText.trim() === ''
  }

  get unansweredMessage() {
    const message = this.messages.at(-1)
    return message?.role === 'user' ? message : null
  }

  get pendingChanges() {
    return this.changes.filter(change => change.status === 'pending')
  }

  /** The pending changes that a rebuild applies. A rule that was added after a change was agreed excludes it. */
  get usableChanges() {
    return this.pendingChanges.filter(change => this.isChangeUsable(change))
  }

  isChangeUsable(change) {
    return checkChange(change, this.ruleStore.rulesInForce).isUsable
  }

  /** @param {Partial<ChatState>} fields */
  updateState(fields) {
    Object.assign(this, fields)
    return this.saveState(this.database)
  }

  /** Stores the message, then requests its reply. Sending the text of the unanswered message again is a retry. */
  async sendMessage({ text, isTyped }, signal, onProgress) {
    const isRetry = this.unansweredMessage?.text === text
    if (!isRetry) await this.addQuestion({ text, isTyped })
    // Autocorrect can still alter the composer as the keyboard closes, so a new message is not compared with it.
    const isFromComposer = isRetry ? this.inputText.trim() === text : isTyped
    if (isFromComposer) await this.updateState({ inputText: '' })

    const { style, unansweredMessage: question } = this
    const context = {
      ...(this.recipe ? await this.loadRecipeContext() : { savedRecipes: await this.listMatchingRecipes() }),
      messages: buildChatHistory(this.messages.slice(0, -1), this.changes),
      changes: this.usableChanges.map(change => change.text),
    }
    const reply = await this.assistantStore.requestReply(
      { task: 'chat', input: text, style, context, onProgress },
      signal,
    )
    // The chat may have been deleted during the request.
    if (this.unansweredMessage?.id !== question.id) return
    const savedRecipes = reply.savedRecipeIds.map(id => ({
      id,
      title: context.savedRecipes.find(recipe => recipe.id === id).title,
    }))
    await this.addReply(question, { ...reply, savedRecipes, recipe: reply.recipe && applyStyle(reply.recipe, style) })
  }

  /** The recipe's own note precedes the reviews of its cooks, so that trimming never drops it. */
  async loadRecipeContext() {
    const { variant, rating, notes } = this.recipe
    const recipeNotes = rating || notes ? [{ rating, note: notes }] : []
    const reviews = await this.cookLogStore.listCookNotes(variant)
    return { recipe: variant.recipeText, cookNotes: [...recipeNotes, ...reviews] }
  }

  /** The previous question counts too, so that a follow-up such as "anything quicker?" keeps its subject. */
  listMatchingRecipes() {
    const questions = this.messages
      .filter(message => message.role === 'user')
      .slice(-2)
      .reverse()
    const queryWords = listSearchWords(questions.map(question => question.text).join('. '))
    const filter = { queryWords, register: this.register, rules: this.ruleStore.rulesInForce }
    return listMatchingRecipes(this.database, filter, MATCHING_RECIPE_COUNT)
  }

  /** Moves the unanswered message back to the composer, ahead of anything typed since. */
  async editUnansweredMessage() {
    const { id, text } = this.unansweredMessage
    await this.updateState({ inputText: `${text}\n${this.inputText}`.trim() })
    await chatRepository.deleteMessage(this.database, id)
    await this.loadMessages()
  }

  async agreeChange(changeId) {
    const change = this.changes.find(({ id }) => id === changeId)
    if (this.isChangeUsable(change)) await this.setChangeStatus(changeId, 'pending')
  }

  async setChangeStatus(changeId, status) {
    await chatRepository.setChangeStatus(this.database, [changeId], status)
    await this.loadMessages()
  }

  /**
   * Resolves to the id of a draft that applies the usable changes. They stay pending until that draft is saved.
   * It replaces any earlier rebuild of the same variant, which could bring a removed change back.
   */
  async rebuildRecipe(signal, onProgress) {
    const unsavedDraft = this.draftStore.storedDrafts.find(draft => this.isCurrentRebuild(draft))
    if (unsavedDraft) return unsavedDraft.id

    const { recipe, style, usableChanges } = this
    const agreedChangeIds = usableChanges.map(change => change.id)
    const context = {
      ...(await this.loadRecipeContext()),
      messages: buildChatHistory(this.messages, this.changes),
      changes: usableChanges.map(change => change.text),
    }
    const earlierDrafts = this.draftStore.storedDrafts.filter(
      draft => draft.parentVariantId === recipe.variant.id && draft.agreedChangeIds.length > 0,
    )
    const options = { task: 'rebuild', recipe, style, context, agreedChangeIds, onProgress }
    const draftId = await this.assistantStore.requestDraft(options, signal)
    for (const { id } of earlierDrafts) if (this.draftStore.isStored(id)) await this.draftStore.discardDraft(id)
    return draftId
  }

  /** Resolves to the id of the draft of the recipe in `message`, which is created unless it awaits Save already. */
  async getRecipeDraftId(message) {
    if (this.draftStore.isStored(message.draftId)) return message.draftId
    const draftId = await this.draftStore.addDraft(buildReplyDraft(message))
    await this.updateMessage(message.id, { draftId })
    return draftId
  }

  closeRuleOffer(message, offerKey) {
    return this.updateMessage(message.id, { answeredHintKeys: [...message.answeredHintKeys, offerKey] })
  }

  /** Whether `draft` can be saved and answers the same request that a rebuild would now send. */
  isCurrentRebuild(draft) {
    const { register, effort } = applyStyle(draft.form, this.style)
    return (
      draft.parentVariantId === this.recipe.variant.id &&
      draft.agreedChangeIds.join() === this.usableChanges.map(change => change.id).join() &&
      draft.form.register === register &&
      draft.form.effort === effort &&
      !reviewDraft(draft, this.ruleStore.rulesInForce)?.isBlockedByRule
    )
  }

  addQuestion({ text, isTyped }) {
    return this.addMessage({ role: 'user', text, isTyped, answeredHintKeys: [] }, NO_CHANGES)
  }

  async addReply(question, reply) {
    const { text, recipe, shapedBy, ideas, savedRecipes, changeDetails, labelChecks, safetyNotes } = reply
    const details = { recipe, shapedBy, ideas, savedRecipes, changeDetails, labelChecks, safetyNotes }
    const changes = this.recipeId ? mergeReplyChanges(this.changes, reply, this.ruleStore.rulesInForce) : NO_CHANGES
    await this.addMessage({ role: 'assistant', text, ...details }, changes)
    const hasChanges = reply.suggestedChanges.length + reply.agreedChanges.length > 0
    await this.learnTastes(findQuestionSignals(question, hasChanges))
  }

  async addMessage(fields, { newChanges, acceptedSuggestions }) {
    const message = { id: this.createId(), chatId: this.id, createdAt: new Date().toISOString(), ...fields }
    const changeRows = newChanges.map(change => ({ id: this.createId(), messageId: message.id, ...change }))
    const acceptedIds = acceptedSuggestions.map(change => change.id)
    await this.database.runTransaction(async transaction => {
      await this.saveState(transaction)
      await chatRepository.insertMessage(transaction, message)
      await chatRepository.insertChanges(transaction, changeRows)
      await chatRepository.setChangeStatus(transaction, acceptedIds, 'pending')
    })
    await this.loadMessages()
  }

  async updateMessage(messageId, details) {
    await chatRepository.updateMessageDetails(this.database, messageId, details)
    await this.loadMessages()
  }

  /** A failure is only reported: the turn itself is stored, and a Retry would send it again. */
  learnTastes(signals) {
    return this.tasteStore.applySignals(signals).catch(this.errorReporter.reportError)
  }

  saveState(database) {
    const { id, recipeId, variantId, inputText, style } = this
    const updatedAt = new Date().toISOString()
    return chatRepository.upsertChat(database, { id, recipeId, variantId, inputText, ...style, updatedAt })
  }
}
