export default function AskScreen() {
  return null
}
