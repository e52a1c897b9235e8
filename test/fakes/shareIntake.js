/** Like the module, it holds a share until there is a listener, and a second listener would get each share too. */
export function createFakeShareIntake() {
  const listeners = []
  let heldShare = null
  return {
    addShareListener(listener) {
      listeners.push(listener)
      if (heldShare) listener(heldShare)
      heldShare = null
    },

    async sendShare(text, files = []) {
      if (listeners.length === 0) heldShare = { text, files }
      await Promise.all(listeners.map(listener => listener({ text, files })))
    },
    endProcess: () => void listeners.splice(0),
  }
}
