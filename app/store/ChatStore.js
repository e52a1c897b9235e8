export class ChatStore {
  async load() {}
}
