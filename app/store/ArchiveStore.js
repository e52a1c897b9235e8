export class ArchiveStore {
  async load() {}
}
