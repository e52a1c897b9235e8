import { makeAutoObservable } from 'mobx'

import { toLocalDate } from '../lib/localDate'

/** Makes the passing of time observable, for rules and entitlements that expire while the app is open. */
export class ClockStore {
  now = Date.now()

  constructor() {
    makeAutoObservable(this)
  }

  get today() {
    return toLocalDate(this.now)
  }

  updateTime() {
    this.now = Date.now()
  }
}
