/** Assign `text` to copy something. `readCount` counts the reads, each of which shows a prompt on iOS. */
export function createFakeClipboard() {
  const clipboard = {
    text: '',
    readCount: 0,
    hasLink: async () => URL.canParse(clipboard.text),
    async readText() {
      clipboard.readCount++
      return clipboard.text
    },
  }
  return clipboard
}
