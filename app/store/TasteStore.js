export class TasteStore {
  tastes = []

  async load() {}
}
