export default function RegeneratePartButton() {
  return null
}
