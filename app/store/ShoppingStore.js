export class ShoppingStore {
  async load() {}
}
