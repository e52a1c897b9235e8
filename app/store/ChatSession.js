import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import * as chatRepository from '../database/chatRepository'
import { buildReplyDraft } from '../domain/features/assistant/buildReplyDraft'
import { applyStyle, getStyle } from '../domain/features/assistant/recipeStyle'
import { buildChatHistory } from '../domain/features/chat/buildChatHistory'
import { checkProposal } from '../domain/features/chat/checkProposal'
import { findTurnSignals } from '../domain/features/chat/findTurnSignals'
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
  constructor({ database, services, assistantStore, draftStore, recipeStore, ruleStore, tasteStore }, state) {
    Object.assign(this, state)
    makeAutoObservable(this, { messages: observableRef, changes: observableRef })
    this.database = database
    this.createId = services.createId
    this.errorReporter = services.errorReporter
    this.assistantStore = assistantStore
    this.draftStore = draftStore
    this.recipeStore = recipeStore
    this.ruleStore = ruleStore
    this.tasteStore = tasteStore
  }

  async loadMessages() {
    const [messages, changes] = await Promise.all([
      chatRepository.listMessages(this.database, this.id),
      chatRepository.listChanges(this.database, this.id),
    ])
    runInAction(() => Object.assign(this, { messages, changes }))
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
    return checkProposal([change.text], this.ruleStore.rulesInForce).isUsable
  }

  /** @param {Partial<ChatState>} fields */
  updateState(fields) {
    Object.assign(this, fields)
    return this.saveState(this.database)
  }

  /** Stores the message, then requests its reply. Sending the text of the unanswered message again is a retry. */
  async sendMessage({ text, isTyped }, signal) {
    const isRetry = this.unansweredMessage?.text === text
    if (!isRetry) await this.addQuestion({ text, isTyped })
    // Autocorrect can still alter the composer as the keyboard closes, so a new message is not compared with it.
    const isFromComposer = isRetry ? this.inputText.trim() === text : isTyped
    if (isFromComposer) await this.updateState({ inputText: '' })

    const { style, unansweredMessage: question } = this
    const context = {
      recipe: this.recipe?.variant.recipeText,
      messages: buildChatHistory(this.messages.slice(0, -1), this.changes),
      changes: this.usableChanges.map(change => change.text),
    }
    const reply = await this.assistantStore.requestReply({ task: 'chat', input: text, style, context }, signal)
    // The chat may have been deleted during the request.
    if (this.unansweredMessage?.id !== question.id) return
    await this.addReply(question, { ...reply, recipe: reply.recipe && applyStyle(reply.recipe, style) })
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
    if (change.status === 'pending' || !this.isChangeUsable(change)) return
    await this.setChangeStatus(changeId, 'pending')
    // A removed change gave its signals when it was first agreed.
    if (change.status !== 'removed') await this.learnTastes({ agreedChanges: [change] })
  }

  async setChangeStatus(changeId, status) {
    await chatRepository.setChangeStatus(this.database, [changeId], status)
    await this.loadMessages()
  }

  /** Resolves to the id of a draft that applies the usable changes. They stay pending until that draft is saved. */
  async rebuildRecipe(signal) {
    const unsavedDraft = this.draftStore.storedDrafts.find(draft => this.isCurrentRebuild(draft))
    if (unsavedDraft) return unsavedDraft.id

    const { recipe, style, usableChanges } = this
    const agreedChangeIds = usableChanges.map(change => change.id)
    const context = {
      messages: buildChatHistory(this.messages, this.changes),
      changes: usableChanges.map(change => change.text),
    }
    return this.assistantStore.requestDraft({ task: 'rebuild', recipe, style, context, agreedChangeIds }, signal)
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
    const { text, recipe, shapedBy, ideas } = reply
    const changes = this.recipeId ? mergeReplyChanges(this.changes, reply, this.ruleStore.rulesInForce) : NO_CHANGES
    await this.addMessage({ role: 'assistant', text, recipe, shapedBy, ideas }, changes)
    const newAgreedChanges = changes.newChanges.filter(change => change.status === 'pending')
    await this.learnTastes({ question, agreedChanges: [...changes.acceptedSuggestions, ...newAgreedChanges] })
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
  learnTastes(turn) {
    return this.tasteStore.applySignals(findTurnSignals(this.messages, turn)).catch(this.errorReporter.reportError)
  }

  saveState(database) {
    const { id, recipeId, variantId, inputText, style } = this
    const updatedAt = new Date().toISOString()
    return chatRepository.upsertChat(database, { id, recipeId, variantId, inputText, ...style, updatedAt })
  }
}
