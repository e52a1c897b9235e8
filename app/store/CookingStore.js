export class CookingStore {
  async load() {}
}
