import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { findKitchen, saveKitchen } from '../database/kitchenProfileRepository'
import { EMPTY_KITCHEN } from '../domain/features/assistant/kitchen'

/** The cook's usual servings and equipment. */
export class KitchenStore {
  kitchen = EMPTY_KITCHEN

  constructor({ database }) {
    makeAutoObservable(this, { kitchen: observableRef })
    this.database = database
    database.subscribe(['kitchens'], () => this.loadKitchen())
  }

  async loadKitchen() {
    const kitchen = await findKitchen(this.database)
    runInAction(() => (this.kitchen = kitchen ?? EMPTY_KITCHEN))
  }

  setUsualServings(usualServings) {
    return this.updateKitchen(() => ({ usualServings }))
  }

  toggleEquipment(name) {
    return this.updateKitchen(({ equipment }) => ({
      equipment: equipment.includes(name) ? equipment.filter(other => other !== name) : [...equipment, name].sort(),
    }))
  }

  /** Reads the stored kitchen in the transaction, so that quick taps do not overwrite one another. */
  updateKitchen(getChanges) {
    return this.database.runTransaction(async transaction => {
      const kitchen = (await findKitchen(transaction)) ?? EMPTY_KITCHEN
      await saveKitchen(transaction, { ...kitchen, ...getChanges(kitchen) })
    })
  }
}
