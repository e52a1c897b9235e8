export class BackupStore {
  async load() {}
}
