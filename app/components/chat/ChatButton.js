export default function ChatButton() {
  return null
}
