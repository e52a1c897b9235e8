/** The permission half of a fake service. Tests set `permission`, and `promptResult` for the cook's answer. */
export function createFakePermission() {
  return {
    permission: 'granted',
    promptResult: 'granted',
    async getPermission() {
      return this.permission
    },
    async requestPermission() {
      if (this.permission === 'requestable') this.permission = this.promptResult
      return this.permission
    },
  }
}
