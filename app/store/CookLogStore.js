export class CookLogStore {
  recentDinners = []

  async load() {}
}
