import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import {
  addCollectionRecipes,
  deleteCollection,
  deleteCollectionRecipes,
  insertCollections,
  listCollectionRecipeIds,
  listCollections,
  listCountedCollections,
  listRecipeCollectionNames,
  renameCollection,
} from '../database/collectionRepository'
import { foldText } from '../domain/text/foldText'
import { UserFacingError } from '../lib/errors'

export const MAX_COLLECTION_NAME_LENGTH = 100

const BLANK_NAME_MESSAGE = 'Give the collection a name.'

function cleanName(text) {
  if (foldText(text) === '') throw new UserFacingError(BLANK_NAME_MESSAGE)
  return text.replace(/\s+/g, ' ').trim()
}

function findByName(collections, name) {
  return collections.find(collection => foldText(collection.name) === foldText(name))
}

/** The cook's collections. Two names that differ only in case or spacing are the same collection. */
export class CollectionStore {
  /** @type {import('../database/collectionRepository').Collection[]} Sorted by name. */
  collections = []

  constructor({ database, services }) {
    makeAutoObservable(this, { collections: observableRef })
    this.database = database
    this.createId = services.createId
    database.subscribe(['collections'], () => this.loadCollections())
  }

  async loadCollections() {
    const collections = await listCollections(this.database)
    runInAction(() => (this.collections = collections))
  }

  getCollection(collectionId) {
    return this.collections.find(({ id }) => id === collectionId)
  }

  listCountedCollections(selectedRecipeIds) {
    return listCountedCollections(this.database, selectedRecipeIds)
  }

  listRecipeCollectionNames(recipeId) {
    return listRecipeCollectionNames(this.database, recipeId)
  }

  listRecipeIds(collectionId) {
    return listCollectionRecipeIds(this.database, collectionId)
  }

  /** Adds `recipeIds` to the collection named `text`, which is created if it is new. Resolves to its id. */
  createCollection(text, recipeIds = []) {
    return this.database.runTransaction(async transaction => {
      const name = cleanName(text)
      const storedCollection = findByName(await listCollections(transaction), name)
      const id = storedCollection?.id ?? this.createId()
      if (!storedCollection) await insertCollections(transaction, [{ id, name, createdAt: new Date().toISOString() }])
      await addCollectionRecipes(transaction, id, recipeIds)
      return id
    })
  }

  /** Returns why `text` cannot be the name of `collectionId`, or of a new collection. Returns null if it can. */
  validateName(text, collectionId) {
    if (foldText(text) === '') return BLANK_NAME_MESSAGE
    const namesake = findByName(this.collections, text)
    return namesake && namesake.id !== collectionId ? `You already have a collection called “${namesake.name}”.` : null
  }

  async renameCollection(collectionId, text) {
    const message = this.validateName(text, collectionId)
    if (message) throw new UserFacingError(message)
    await renameCollection(this.database, collectionId, cleanName(text))
  }

  deleteCollection(collectionId) {
    return deleteCollection(this.database, collectionId)
  }

  addRecipes(collectionId, recipeIds) {
    return addCollectionRecipes(this.database, collectionId, recipeIds)
  }

  removeRecipes(collectionId, recipeIds) {
    return deleteCollectionRecipes(this.database, collectionId, recipeIds)
  }
}
