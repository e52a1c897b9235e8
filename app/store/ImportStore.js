import { makeAutoObservable, observableRef, observableShallow, runInAction } from 'mobx'

import { requestImport } from '../api/importApi'
import {
  deletePendingImport,
  listPendingImports,
  listRecipesByUrlPart,
  upsertPendingImport,
} from '../database/importRepository'
import { identifyLink, isSameLink } from '../domain/features/import/identifyLink'
import {
  buildEmptyExtraction,
  buildExtraction,
  buildTranscription,
  isUnreadablePageError,
  RecipeNotFoundError,
} from '../domain/features/import/importResult'
import { parseSharedText } from '../domain/features/import/parseSharedText'
import {
  getFallbackText,
  hasContent,
  hasIngredientList,
  MAX_PHOTO_COUNT,
  mergeUnreadInput,
  suggestFallbackText,
} from '../domain/features/import/pendingImport'
import { UserFacingError } from '../lib/errors'

/** @import { Extraction } from '../domain/features/import/importResult' */
/** @import { ImportSource, PendingImport } from '../domain/features/import/pendingImport' */

const EMPTY_FIELDS = { input: '', fallbackText: null, fallbackUrl: null, sharedTitle: null, photoIds: [] }
/** Keeps small print legible, and six photos within the server's request limit. */
const MAX_PHOTO_DIMENSION = 1600

/** Stores typed and shared input until it becomes a draft. */
export class ImportStore {
  /** @type {Map<string, PendingImport>} Only the entries with content have a database row. */
  importsById = new Map()
  /** @type {{ importId: string | null } | null} The latest share not yet shown. `importId` is null if it had no text. */
  unopenedShare = null

  constructor({ apiClient, database, services, accountStore, assistantStore, draftStore, photoStore, settingsStore }) {
    makeAutoObservable(this, { importsById: observableShallow, unopenedShare: observableRef })
    this.apiClient = apiClient
    this.database = database
    this.services = services
    this.accountStore = accountStore
    this.assistantStore = assistantStore
    this.draftStore = draftStore
    this.photoStore = photoStore
    this.settingsStore = settingsStore
  }

  async loadImports() {
    const pendingImports = await listPendingImports(this.database)
    runInAction(() => {
      for (const { fallbackUrl, ...fields } of pendingImports) {
        // Version 1.0 stored no `fallbackUrl`.
        this.importsById.set(fields.id, { ...fields, fallbackUrl: fallbackUrl ?? parseSharedText(fields.input).url })
      }
    })
  }

  /** Oldest first. */
  get pendingImports() {
    return [...this.importsById.values()].filter(hasContent)
  }

  get canUseModel() {
    return this.accountStore.isSignedIn && this.accountStore.isPremium && this.settingsStore.hasAiConsent
  }

  /** An unknown `importId` gives an empty import, which is stored from its first change. */
  getImport(importId) {
    return this.importsById.get(importId) ?? { id: importId, ...EMPTY_FIELDS, createdAt: new Date().toISOString() }
  }

  async updateImport(importId, changes) {
    const pendingImport = { ...this.getImport(importId), ...changes }
    this.importsById.set(importId, pendingImport)
    if (hasContent(pendingImport)) await upsertPendingImport(this.database, pendingImport)
    else await deletePendingImport(this.database, importId)
  }

  /** Drops the shared title, which belongs to the previous input. */
  setInput(importId, input) {
    return this.updateImport(importId, { input, sharedTitle: null })
  }

  discardImport(importId) {
    return this.updateImport(importId, EMPTY_FIELDS)
  }

  /**
   * Sharing the same text again reopens its pending import.
   * @param {{ text: string | null, files: { uri: string }[] }} share `files` are images.
   */
  async receiveShare({ text, files }) {
    const input = text?.trim() ? text : ''
    if (input === '' && files.length === 0) {
      this.unopenedShare = { importId: null }
      return
    }
    const photoIds = files.length > 0 ? await this.photoStore.saveImages(files.map(file => file.uri)) : []
    const repeatedImport =
      files.length === 0 && this.pendingImports.find(pendingImport => pendingImport.input === input)
    const importId = repeatedImport ? repeatedImport.id : this.services.createId()
    const write = this.updateImport(importId, repeatedImport ? {} : { input, photoIds })
    // The import opens even if it can't be stored.
    runInAction(() => (this.unopenedShare = { importId }))
    await write
  }

  markShareOpened() {
    this.unopenedShare = null
  }

  /** @returns {Promise<{ id: string, title: string } | null>} */
  async findSavedRecipe(url) {
    const recipes = await listRecipesByUrlPart(this.database, identifyLink(url).urlPart)
    return recipes.find(recipe => isSameLink(recipe.sourceUrl, url)) ?? null
  }

  /**
   * Reads the recipe of a pending import. If its page is unreadable, also opens its `fallbackText`.
   * @param {ImportSource} source
   * @param {{ useModel: boolean, signal: AbortSignal }} options
   * @returns {Promise<Extraction>}
   */
  async extractRecipe(importId, source, options) {
    const pendingImport = this.getImport(importId)
    if (source.kind === 'photos') return this.readPhotos(source, pendingImport.photoIds, options)
    try {
      return await this.readSource(source, options)
    } catch (error) {
      if (source.kind === 'link' && isUnreadablePageError(error) && getFallbackText(pendingImport) === null) {
        const fallbackText = pendingImport.fallbackText || suggestFallbackText(pendingImport.input)
        await this.updateImport(importId, { fallbackText, fallbackUrl: source.url })
      }
      throw error
    }
  }

  postImport({ url, text, images }, { useModel, signal }) {
    const rules = useModel ? this.assistantStore.buildRequest({ task: 'import' }).rules : []
    const request = { url: url ?? undefined, text: text ?? undefined, images, useModel, rules }
    return requestImport(this.apiClient, request, { signal, getBrowserAgent: this.services.getBrowserAgent })
  }

  async readSource({ kind, url, text }, options) {
    if (kind === 'text' && !options.useModel) return buildExtraction({ method: 'text', text, sourceUrl: url })

    const extraction = buildExtraction(await this.postImport({ url, text }, options))
    const hasRecipe = extraction.isStructured || hasIngredientList(extraction.recipeText)
    if (kind === 'link' && !hasRecipe) throw new RecipeNotFoundError(extraction)
    return extraction
  }

  async readPhotos({ url, text }, photoIds, options) {
    if (!options.useModel) return buildEmptyExtraction({ url, text })
    if (photoIds.length > MAX_PHOTO_COUNT) {
      throw new UserFacingError(`The assistant reads up to ${MAX_PHOTO_COUNT} photos. Tap one to remove it.`)
    }
    const images = []
    // One at a time, to bound the memory of decoded photos.
    for (const photoId of photoIds) {
      const dataUri = await this.photoStore.createDataUri(photoId, MAX_PHOTO_DIMENSION)
      if (!dataUri) throw new UserFacingError('One of these photos can’t be opened. Remove it, then add it again.')
      images.push({ base64: dataUri.slice(dataUri.indexOf(',') + 1) })
    }
    return buildTranscription(await this.postImport({ url, text, images }, options))
  }

  /**
   * Replaces a pending import with a draft, which is written first so that a failure loses nothing. Resolves to its id.
   * @param {Extraction} extraction
   */
  async convertToDraft(importId, extraction) {
    const pendingImport = this.getImport(importId)
    const { recipeText, source } = mergeUnreadInput(extraction, pendingImport)
    const { photoIds } = pendingImport
    const draftId = await this.draftStore.addDraft({ origin: 'import', recipeText, source, photoIds })
    await this.discardImport(importId)
    return draftId
  }
}
