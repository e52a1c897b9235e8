import { makeAutoObservable, observableRef, observableShallow, runInAction } from 'mobx'

import { deleteChat, findChat, findLatestAskChat, listChatSummaries } from '../database/chatRepository'
import { getStyle } from '../domain/features/assistant/recipeStyle'
import { toLocalDate } from '../lib/localDate'

/** @import { ChatSession } from './ChatSession' */

/** Opens, lists and deletes chats. A recipe has one chat, which shares its id. */
export class ChatStore {
  /** @type {ChatSession} The chat that the Ask tab shows. */
  askChat = null
  /** @type {Map<string, ChatSession>} The chats of the recipes that screens have opened. */
  chatsByRecipeId = new Map()
  /** Null until loadSummaries has run. */
  summaries = null

  /** `createSession(state)` returns a ChatSession. */
  constructor({ database, services, clockStore, createSession }) {
    makeAutoObservable(this, { askChat: observableRef, chatsByRecipeId: observableShallow, summaries: observableRef })
    this.database = database
    this.createId = services.createId
    this.clockStore = clockStore
    this.createSession = createSession

    // Saving a draft applies agreed changes and links a reply to its recipe, and a deletion unlinks it.
    database.subscribe(['recipes', 'chatMessages'], () => this.reloadChats(() => true))
  }

  /** The Ask tab resumes the last chat if it is unfinished or from today, and otherwise starts a new one. */
  async loadAskChat() {
    const state = await findLatestAskChat(this.database)
    if (!state) return this.startAskChat()
    const chat = await this.loadSession(state)
    runInAction(() => (this.askChat = chat))
    const isUnfinished = chat.inputText.trim() !== '' || chat.unansweredMessage !== null
    if (!isUnfinished && toLocalDate(new Date(state.updatedAt)) !== this.clockStore.today) this.startAskChat()
  }

  /** The new chat keeps the chosen style, and is stored from its first change. */
  startAskChat() {
    this.askChat = this.createSession({ id: this.createId(), ...this.askChat?.style })
  }

  async openAskChat(chatId) {
    if (chatId === this.askChat.id) return
    const chat = await this.loadSession(await findChat(this.database, chatId))
    runInAction(() => (this.askChat = chat))
  }

  /** The chat is about the recipe's current variant, and takes its style whenever that is another variant. */
  async openRecipeChat({ id: recipeId, variant }) {
    if (!this.chatsByRecipeId.has(recipeId)) {
      const loadedChat = await this.loadSession((await findChat(this.database, recipeId)) ?? { id: recipeId, recipeId })
      // A concurrent call may have finished first.
      runInAction(() => this.chatsByRecipeId.set(recipeId, this.chatsByRecipeId.get(recipeId) ?? loadedChat))
    }
    const chat = this.chatsByRecipeId.get(recipeId)
    if (chat.variantId !== variant.id) {
      runInAction(() => Object.assign(chat, { variantId: variant.id, ...getStyle(variant.recipeText) }))
    }
    return chat
  }

  async loadSummaries() {
    const summaries = await listChatSummaries(this.database)
    runInAction(() => (this.summaries = summaries))
  }

  async deleteChat(chatId) {
    await deleteChat(this.database, chatId)
    // An emptied session drops the reply to a request that is still running.
    await this.reloadChats(chat => chat.id === chatId)
    runInAction(() => {
      this.summaries = this.summaries?.filter(summary => summary.id !== chatId) ?? null
      this.chatsByRecipeId.delete(chatId)
      if (chatId === this.askChat.id) this.startAskChat()
    })
  }

  async loadSession({ updatedAt, ...state }) {
    const chat = this.createSession(state)
    await chat.loadMessages()
    return chat
  }

  async reloadChats(shouldReload) {
    const chats = [this.askChat, ...this.chatsByRecipeId.values()].filter(chat => chat && shouldReload(chat))
    await Promise.all(chats.map(chat => chat.loadMessages()))
  }
}
