export class ImportStore {
  async load() {}
}
