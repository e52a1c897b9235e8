/** `sendShare` reaches only the latest listener, since a relaunch ends the process that held the earlier one. */
export function createFakeShareIntake() {
  let shareListener = null
  return {
    addShareListener(listener) {
      shareListener = listener
      return { remove: () => (shareListener = null) }
    },
    sendShare: (text, title = null) => shareListener({ text, title }),
  }
}
