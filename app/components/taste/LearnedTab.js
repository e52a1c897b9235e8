export default function LearnedTab() {
  return null
}
