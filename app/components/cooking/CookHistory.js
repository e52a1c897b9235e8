export default function CookHistory() {
  return null
}
